import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { UserSummary } from '@diwan/contract';

import { Column, useNow, UserRow } from '../../components';
import { formatAge, formatHandle, isolateText } from '../../locale';
import { useTheme } from '../../theme';

const AGE_REFRESH_MS = 60_000;

/** The author's avatar, name and handle, and the item's age. It opens the author's profile. */
export function AuthorLink({
  author,
  createdAt,
}: {
  author: UserSummary;
  createdAt: string | number;
}): ReactElement {
  const navigation = useNavigation();
  const { isRtl, spacing } = useTheme();
  const age = formatAge(createdAt, useNow(AGE_REFRESH_MS));
  return (
    // The row leaves room for a frame, which here extends into the screen's margin.
    <Column isFlexible style={{ marginStart: -spacing.xs }}>
      <UserRow
        user={author}
        isFlush
        subtitle={`${formatHandle(author.handle, isRtl)} · ${isRtl ? isolateText(age) : age}`}
        onPress={() => navigation.navigate('Profile', { userId: author.id })}
      />
    </Column>
  );
}
