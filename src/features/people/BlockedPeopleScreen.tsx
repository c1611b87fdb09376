import type { ReactElement } from 'react';

import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { peopleRoutes, type UserSummary } from '@diwan/contract';

import { usePagedQuery } from '../../api';
import {
  Button,
  Column,
  EmptyState,
  Note,
  PagedList,
  Screen,
  useAsyncAction,
  useConfirm,
  UserRow,
} from '../../components';
import { useTranslation } from '../../locale';
import { unblockUser } from './blocking';

function UnblockButton({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [unblock, isPending] = useAsyncAction(unblockUser);

  async function confirmUnblock(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('people.blocked.unblockTitle', { name: user.displayName }),
      message: t('people.blocked.unblockMessage'),
      confirmLabel: t('people.blocked.unblock'),
    });
    if (isConfirmed) await unblock(user.id);
  }

  return (
    <Button
      label={t('people.blocked.unblock')}
      accessibilityHint={user.displayName}
      tone="secondary"
      size="small"
      isLoading={isPending}
      onPress={confirmUnblock}
    />
  );
}

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(peopleRoutes.listBlocked, { query: {} });

  return (
    <Screen title={t('people.blocked.title')}>
      <PagedList
        query={query}
        keyExtractor={user => user.id}
        ListHeaderComponent={
          query.items?.length ? (
            <Column padding="md">
              <Note icon={Ban} message={t('people.blocked.explanation')} />
            </Column>
          ) : null
        }
        renderItem={({ item }) => (
          <UserRow user={item} trailing={<UnblockButton key={item.id} user={item} />} />
        )}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('people.blocked.empty')}
            message={t('people.blocked.explanation')}
          />
        }
      />
    </Screen>
  );
}
