import { useState, type ReactElement } from 'react';

import Check from 'lucide-react-native/icons/check';
import Dices from 'lucide-react-native/icons/dices';

import {
  LUDO_MAX_INVITEE_COUNT,
  ludoRoutes,
  peopleRoutes,
  type UserSummary,
} from '@diwan/contract';

import { callApi, createIdempotencyKey, usePagedQuery } from '../../api';
import {
  Button,
  Column,
  EmptyState,
  Icon,
  PagedList,
  Pressable,
  Row,
  Screen,
  Text,
  useAsyncAction,
  UserRow,
} from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { useStyles } from './ludo.styles';
import { LudoLogo } from './LudoLogo';
import { RulesButton } from './RulesButton';

interface FriendRowProps {
  friend: UserSummary;
  isSelected: boolean;
  isSelectionFull: boolean;
  onToggle: () => void;
}

function FriendRow({
  friend,
  isSelected,
  isSelectionFull,
  onToggle,
}: FriendRowProps): ReactElement {
  const styles = useStyles();
  const checkbox = (
    <Column
      align="center"
      justify="center"
      style={[styles.checkbox, isSelected && styles.checkboxChecked]}
    >
      {isSelected && <Icon icon={Check} size={18} color="onAccent" />}
    </Column>
  );
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      label={friend.displayName}
      disabled={isSelectionFull && !isSelected}
      onPress={onToggle}
    >
      <UserRow user={friend} trailing={checkbox} />
    </Pressable>
  );
}

export function InviteScreen({ navigation }: ScreenProps<'LudoInvite'>): ReactElement {
  const { t } = useTranslation();
  const friends = usePagedQuery(peopleRoutes.listFriends, { query: {} });
  const [invitation, setInvitation] = useState(() => ({
    inviteeIds: [] as string[],
    idempotencyKey: createIdempotencyKey(),
  }));
  const { inviteeIds } = invitation;
  const hasFriends = Boolean(friends.items?.length);

  const [sendInvitation, isSending] = useAsyncAction(async () => {
    const match = await callApi(ludoRoutes.create, { body: invitation });
    navigation.replace('LudoMatch', { matchId: match.id });
  });

  function toggleFriend(friendId: string): void {
    setInvitation({
      inviteeIds: inviteeIds.includes(friendId)
        ? inviteeIds.filter(id => id !== friendId)
        : [...inviteeIds, friendId],
      idempotencyKey: createIdempotencyKey(),
    });
  }

  const header = (
    <Row gap="md" padding="md">
      <LudoLogo size={64} />
      <Column isFlexible>
        <Text role="heading" variant="subheading">
          {t('ludo.invite.heading')}
        </Text>
        <Text color="textMuted">{t('ludo.invite.hint')}</Text>
      </Column>
    </Row>
  );
  const sendButton = (
    <Button
      label={t('ludo.invite.send')}
      disabled={inviteeIds.length === 0}
      isLoading={isSending}
      onPress={() => sendInvitation()}
    />
  );

  return (
    <Screen
      title={t('ludo.title')}
      actions={<RulesButton tone="secondary" />}
      footer={hasFriends ? sendButton : undefined}
    >
      <PagedList
        query={friends}
        keyExtractor={friend => friend.id}
        ListHeaderComponent={hasFriends ? header : null}
        renderItem={({ item }) => (
          <FriendRow
            friend={item}
            isSelected={inviteeIds.includes(item.id)}
            isSelectionFull={inviteeIds.length === LUDO_MAX_INVITEE_COUNT}
            onToggle={() => toggleFriend(item.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Dices}
            title={t('ludo.invite.empty.title')}
            message={t('ludo.invite.empty.message')}
            action={{
              label: t('ludo.invite.empty.action'),
              onPress: () => navigation.replace('FindPeople', { action: 'profile' }),
            }}
          />
        }
      />
    </Screen>
  );
}
