import type { ReactElement } from 'react';
import { View } from 'react-native';

import BadgeCheck from 'lucide-react-native/icons/badge-check';

import type { UserSummary } from '@diwan/contract';

import { useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { Row } from './Stack';
import { Text, type TextProps } from './Text';

interface UserNameProps extends Pick<TextProps, 'variant' | 'weight' | 'color'> {
  user: Pick<UserSummary, 'displayName' | 'verified'>;
}

const SHRINK_STYLE = { flexShrink: 1 };

/** The display name on one line, with the verification badge. */
export function UserName({ user, weight = 'bold', ...textProps }: UserNameProps): ReactElement {
  const { t } = useTranslation();
  const { color } = useTheme();
  return (
    <Row gap="xxs" style={SHRINK_STYLE}>
      <Text {...textProps} weight={weight} numberOfLines={1} style={SHRINK_STYLE}>
        {user.displayName}
      </Text>
      {user.verified && (
        <View role="img" aria-label={t('common.verified')}>
          <BadgeCheck size={18} color={color.surface} fill={color.verified} />
        </View>
      )}
    </Row>
  );
}
