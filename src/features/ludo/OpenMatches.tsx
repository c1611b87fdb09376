import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { LUDO_HOST_SEAT, ludoRoutes, type LudoMatch } from '@diwan/contract';

import { useApiQuery } from '../../api';
import { AvatarStack, Card, Column, Icon, Pressable, Text } from '../../components';
import { useTranslation } from '../../locale';
import { useLobbyStatus } from './Lobby';
import { useStyles } from './ludo.styles';
import { LudoLogo } from './LudoLogo';
import { getOwnStatus } from './queries';
import { usePlayerName } from './usePlayerName';

function OpenMatchCard({ match }: { match: LudoMatch }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const getName = usePlayerName(match);
  const lobbyStatus = useLobbyStatus(match);
  const turn = match.position?.board.turn;
  const isOwnTurn = turn === match.ownSeat;
  const turnStatus = isOwnTurn
    ? t('ludo.turn.own')
    : t('ludo.turn.other', { name: getName(turn ?? LUDO_HOST_SEAT) });
  const status = match.position ? turnStatus : lobbyStatus;
  const isUrgent = isOwnTurn || getOwnStatus(match) === 'invited';
  const opponents = match.players.flatMap(({ seat, user }) =>
    user && seat !== match.ownSeat ? [user] : [],
  );

  return (
    <Card style={isUrgent && styles.openMatch}>
      <Pressable
        label={status}
        accessibilityHint={t('ludo.title')}
        onPress={() => navigation.navigate('LudoMatch', { matchId: match.id })}
        style={styles.openMatchButton}
      >
        <LudoLogo size={48} />
        <Column isFlexible>
          <Text weight="bold">{t('ludo.title')}</Text>
          <Text variant="label" color={isUrgent ? 'accent' : 'textMuted'}>
            {status}
          </Text>
        </Column>
        <AvatarStack users={opponents} size={26} />
        <Icon icon={ChevronRight} size={20} color="textMuted" isDirectional />
      </Pressable>
    </Card>
  );
}

/** The viewer's invitations, lobbies and running matches. Renders nothing without any. */
export function OpenMatches(): ReactElement {
  const { data: matches } = useApiQuery(ludoRoutes.listOpen, {});
  return (
    <>
      {matches?.map(match => (
        <OpenMatchCard key={match.id} match={match} />
      ))}
    </>
  );
}
