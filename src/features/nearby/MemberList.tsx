import type { ReactElement } from 'react';

import { NEARBY_MAX_RESULTS, type UserSummary } from '@diwan/contract';

import type { PagedQuery } from '../../api';
import { Column, PagedList, Text, UserRow, useSheet } from '../../components';
import { useTranslation } from '../../locale';
import { ProfileSheet } from '../people';

interface MemberListProps<Item> {
  query: PagedQuery<Item>;
  getUser: (item: Item) => UserSummary;
  renderTrailing?: (item: Item) => ReactElement;
  header: ReactElement;
  emptyState: ReactElement;
  onRefresh?: () => void;
}

export function MemberList<Item>({
  getUser,
  renderTrailing,
  header,
  ...listProps
}: MemberListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet<UserSummary>();
  const capNotice = (
    <Column padding="md">
      <Text variant="label" color="textMuted" align="center">
        {t('nearby.capped', { value: NEARBY_MAX_RESULTS })}
      </Text>
    </Column>
  );

  return (
    <>
      <PagedList
        {...listProps}
        keyExtractor={item => getUser(item).id}
        renderItem={({ item }) => (
          <UserRow
            user={getUser(item)}
            trailing={renderTrailing?.(item)}
            onPress={() => sheet.open(getUser(item))}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          listProps.query.items?.length === NEARBY_MAX_RESULTS ? capNotice : null
        }
      />
      <ProfileSheet {...sheet.props} user={sheet.subject} />
    </>
  );
}
