import type { ReactElement } from 'react';

import { peopleRoutes } from '@diwan/contract';

import { useApiQuery } from '../../api';
import { Column, ListSkeleton, Text } from '../../components';
import { useTranslation } from '../../locale';
import { useOwnProfile } from '../../store';
import { useTheme } from '../../theme';
import { PersonRow } from './PersonRow';

/** Members of the viewer's region, in rows with their own margin. Renders nothing without any. */
export function FollowSuggestions(): ReactElement | null {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const { region } = useOwnProfile();
  const { data, error } = useApiQuery(peopleRoutes.listSuggestions, {});

  if (!data) return error ? null : <ListSkeleton />;
  if (data.items.length === 0) return null;
  return (
    <Column>
      <Text
        role="heading"
        variant="subheading"
        style={{ paddingHorizontal: spacing.md, paddingVertical: spacing.xs }}
      >
        {t(`people.suggestions.${region}`)}
      </Text>
      {data.items.map(person => (
        <PersonRow key={person.id} person={person} />
      ))}
    </Column>
  );
}
