import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';

import { LUDO_HOST_SEAT, type LudoMatch } from '@diwan/contract';

import { useIsConnected } from '../../api';
import { Button, Column, Icon, Pill, Row, Text, useAsyncAction } from '../../components';
import { useTranslation } from '../../locale';
import { addOpacity } from '../../theme';
import { getSeatColors } from './colors';
import { useStyles } from './ludo.styles';
import { PlayerAvatar } from './PlayerAvatar';
import { changeMatch, getOwnStatus } from './queries';
import { usePlayerName } from './usePlayerName';

const SEAT_ROWS = [
  [0, 1],
  [2, 3],
];

function hasJoinedGuest({ players }: LudoMatch): boolean {
  return players.some(({ seat, status }) => seat !== LUDO_HOST_SEAT && status === 'joined');
}

/** One line on what the lobby waits for. */
export function useLobbyStatus(match: LudoMatch): string {
  const { t } = useTranslation();
  const getName = usePlayerName(match);
  if (getOwnStatus(match) === 'invited')
    return t('ludo.invitedBy', { name: getName(LUDO_HOST_SEAT) });
  if (match.ownSeat !== LUDO_HOST_SEAT) return t('ludo.lobby.waitingForHost');
  if (match.players.length === 1) return t('ludo.lobby.noGuests');
  return t(hasJoinedGuest(match) ? 'ludo.lobby.canStart' : 'ludo.lobby.waitingForGuests');
}

function LobbySeat({ match, seat }: { match: LudoMatch; seat: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getName = usePlayerName(match);
  const player = match.players.find(candidate => candidate.seat === seat);
  const layout = {
    isFlexible: true,
    gap: 'xs',
    padding: 'sm',
    align: 'center',
    justify: 'center',
  } as const;
  if (!player) {
    return (
      <Column {...layout} style={[styles.lobbySeat, styles.emptySeat]}>
        <Icon icon={Armchair} size={28} color="onArtMuted" />
        <Text variant="label" color="onArtMuted" align="center">
          {t('ludo.lobby.emptySeat')}
        </Text>
      </Column>
    );
  }

  const { main, shade } = getSeatColors(seat);
  const isJoined = player.status === 'joined';
  const joinedLabel = t(seat === LUDO_HOST_SEAT ? 'ludo.lobby.host' : 'ludo.lobby.joined');
  return (
    <Column
      {...layout}
      style={[
        styles.lobbySeat,
        { borderColor: main },
        isJoined && { backgroundColor: addOpacity(shade, 0.6) },
      ]}
    >
      <PlayerAvatar match={match} seat={seat} size={48} />
      <Text weight="bold" color="onArt" numberOfLines={1}>
        {getName(seat)}
      </Text>
      <Pill
        icon={isJoined ? Check : Clock}
        tone={isJoined ? 'scrim' : 'glass'}
        label={isJoined ? joinedLabel : t('ludo.lobby.invited')}
        style={styles.seatStatus}
      />
    </Column>
  );
}

export function Lobby({ match }: { match: LudoMatch }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const status = useLobbyStatus(match);
  const isConnected = useIsConnected();
  const isHost = match.ownSeat === LUDO_HOST_SEAT;
  const isInvited = getOwnStatus(match) === 'invited';
  const guestLeaveLabel = t(isInvited ? 'ludo.lobby.decline' : 'ludo.lobby.leave');

  const [proceed, isProceeding] = useAsyncAction(() =>
    changeMatch(isHost ? 'start' : 'accept', match.id),
  );
  const [leaveLobby] = useAsyncAction(async () => {
    navigation.goBack();
    await changeMatch('leave', match.id);
  });

  return (
    <>
      <ScrollView contentContainerStyle={styles.lobby}>
        <Text role="heading" aria-live="polite" variant="heading" color="onArt" align="center">
          {status}
        </Text>
        <Column gap="sm">
          {SEAT_ROWS.map(seats => (
            <Row key={seats.join()} gap="sm" align="stretch">
              {seats.map(seat => (
                <LobbySeat key={seat} match={match} seat={seat} />
              ))}
            </Row>
          ))}
        </Column>
      </ScrollView>
      <Column gap="xs" padding="md">
        {(isHost || isInvited) && (
          <Button
            label={t(isHost ? 'ludo.lobby.start' : 'ludo.lobby.accept')}
            disabled={!isConnected || (isHost && !hasJoinedGuest(match))}
            isLoading={isProceeding}
            onPress={() => proceed()}
          />
        )}
        <Button
          label={isHost ? t('ludo.lobby.cancel') : guestLeaveLabel}
          tone="glass"
          disabled={!isConnected}
          onPress={() => leaveLobby()}
        />
      </Column>
    </>
  );
}
