import type { ReactElement } from 'react';

import { StackActions, useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import {
  countFinishedLudoTokens,
  getLudoDistance,
  getLudoTokens,
  ludoRoutes,
  type LudoBoard,
  type LudoMatch,
} from '@diwan/contract';

import { callApi } from '../../../api';
import { Button, Column, Icon, Row, Text, useAsyncAction } from '../../../components';
import { formatNumber, useTranslation } from '../../../locale';
import { ResultOverlay } from '../../games';
import { PlayerAvatar } from '../PlayerAvatar';
import { usePlayerName } from '../usePlayerName';

/** For a finished match, and for a player who resigned from one that goes on. */
export function MatchResult({
  match,
  board,
}: {
  match: LudoMatch;
  board: LudoBoard;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getName = usePlayerName(match);
  const { winner } = board;
  const hasWon = winner === match.ownSeat;
  const otherSeats = match.players
    .map(player => player.seat)
    .filter(seat => seat !== winner)
    .sort((left, right) => getLudoDistance(board, right) - getLudoDistance(board, left));

  const [requestRematch, isRequesting] = useAsyncAction(async () => {
    const rematch = await callApi(ludoRoutes.rematch, { params: { matchId: match.id } });
    navigation.dispatch(StackActions.replace('LudoMatch', { matchId: rematch.id }));
  });
  const closeButton = (
    <Button label={t('common.done')} tone="secondary" onPress={() => navigation.goBack()} />
  );

  if (winner === null) {
    return (
      <ResultOverlay isCelebrating={false}>
        <Text role="heading" variant="heading" align="center">
          {t('ludo.result.resigned')}
        </Text>
        {closeButton}
      </ResultOverlay>
    );
  }
  return (
    <ResultOverlay isCelebrating={hasWon}>
      <Column gap="sm" align="center">
        <Icon icon={Crown} size={32} color="gold" isFilled />
        <PlayerAvatar match={match} seat={winner} size={72} />
        <Text role="heading" variant="title" align="center">
          {hasWon ? t('ludo.result.won') : t('ludo.result.winner', { name: getName(winner) })}
        </Text>
        {match.ownPoints > 0 && (
          <Row gap="xxs">
            <Icon icon={Coins} size={18} color="gold" />
            <Text weight="bold" color="gold">
              {t('ludo.result.points', { value: match.ownPoints })}
            </Text>
          </Row>
        )}
      </Column>
      <Column gap="xs">
        {otherSeats.map((seat, index) => {
          const tokens = getLudoTokens(board, seat);
          return (
            <Row key={seat} gap="sm">
              <Text weight="bold">{formatNumber(index + 2)}</Text>
              <PlayerAvatar match={match} seat={seat} size={28} />
              <Column isFlexible>
                <Text weight="medium" numberOfLines={1}>
                  {getName(seat)}
                </Text>
              </Column>
              <Text variant="label" color="textMuted">
                {tokens.length === 0
                  ? t('ludo.player.resigned')
                  : t('ludo.player.home', { value: countFinishedLudoTokens(tokens) })}
              </Text>
            </Row>
          );
        })}
      </Column>
      <Column gap="xs">
        <Button
          label={t('ludo.result.rematch')}
          icon={RotateCcw}
          isLoading={isRequesting}
          onPress={() => requestRematch()}
        />
        {closeButton}
      </Column>
    </ResultOverlay>
  );
}
