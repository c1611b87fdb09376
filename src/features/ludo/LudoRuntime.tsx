import { useContext } from 'react';

import { NavigationContainerRefContext } from '@react-navigation/native';

import { ludoEvents } from '@diwan/contract';

import { useSocketEvent } from '../../api';
import { showToast } from '../../components';
import { useTranslation } from '../../locale';
import { refetchMatch, updateListedPosition } from './queries';

export function LudoRuntime(): null {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContainerRefContext);

  function announceMatch(matchId: string, message: string): void {
    const params: { matchId?: string } | undefined = navigation?.getCurrentRoute()?.params;
    if (params?.matchId === matchId) return;
    const onPress = (): void => navigation?.navigate('LudoMatch', { matchId });
    showToast(message, { action: { label: t('ludo.open'), onPress } });
  }

  useSocketEvent(ludoEvents.changed, ({ matchId }) => void refetchMatch(matchId));
  useSocketEvent(ludoEvents.played, updateListedPosition);
  useSocketEvent(ludoEvents.started, ({ matchId }) => announceMatch(matchId, t('ludo.started')));
  useSocketEvent(ludoEvents.invited, ({ matchId, inviter }) =>
    announceMatch(matchId, t('ludo.invitedBy', { name: inviter.displayName })),
  );
  return null;
}
