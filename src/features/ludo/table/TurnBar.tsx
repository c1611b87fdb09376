import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { ludoCommands, type LudoMatch } from '@diwan/contract';

import { sendCommand } from '../../../api';
import { Column, playTapHaptic, Pressable, Row, Text, useAsyncAction } from '../../../components';
import { useTranslation } from '../../../locale';
import { playGameSound } from '../../games';
import { usePlayerName } from '../usePlayerName';
import { Dice } from './Dice';
import type { Playback } from './playback';
import { useStyles } from './table.styles';

interface TurnBarProps {
  match: LudoMatch;
  playback: Playback;
  canAct: boolean;
}

/** Whose turn it is, and the dice. The whole bar is the button that rolls. */
export function TurnBar({ match, playback, canAct }: TurnBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getName = usePlayerName(match);
  const { board, version, awaySeats } = playback.position;
  const [frame] = playback.frames;
  const seat = frame?.seat ?? board.turn;
  const diceValue = frame ? frame.diceValue : board.dice;
  const isOwnTurn = seat === match.ownSeat;
  const canRoll = canAct && board.dice === null;

  const [rollDice, isAwaitingRoll] = useAsyncAction(() =>
    sendCommand(ludoCommands.roll, { matchId: match.id, version }),
  );
  const isRolling = frame ? frame.isRolling === true : isAwaitingRoll;
  useEffect(() => {
    if (!canRoll) return;
    playGameSound('turn');
    playTapHaptic();
  }, [canRoll]);

  function getHint(): string | undefined {
    if (frame?.notice) return t(`ludo.turn.${frame.notice}`);
    if (awaySeats.includes(match.ownSeat)) return t('ludo.turn.away');
    return canAct ? t(canRoll ? 'ludo.turn.rollHint' : 'ludo.turn.moveHint') : undefined;
  }
  const hint = getHint();
  const diceLabel =
    diceValue === null || isRolling ? undefined : t('ludo.rolled', { value: diceValue });

  return (
    <Row gap="sm" style={[styles.turnBar, canAct && styles.ownTurnBar]}>
      <Column isFlexible aria-live="polite">
        <Text
          variant="subheading"
          color={isOwnTurn ? 'gold' : 'onArt'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {isOwnTurn ? t('ludo.turn.own') : t('ludo.turn.other', { name: getName(seat) })}
        </Text>
        {hint !== undefined && (
          <Text variant="label" color="onArt" maxFontSizeMultiplier={1.3}>
            {hint}
          </Text>
        )}
      </Column>
      <View accessible role="img" aria-label={diceLabel} aria-hidden={diceLabel === undefined}>
        <Dice
          value={diceValue}
          seat={seat}
          isRolling={isRolling}
          isPulsing={canRoll && !isRolling}
        />
      </View>
      {canRoll && (
        <Pressable label={t('ludo.roll')} onPress={() => rollDice()} style={styles.rollButton} />
      )}
    </Row>
  );
}
