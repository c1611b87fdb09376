import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { countFinishedLudoTokens, LUDO_TURN_TIMEOUT_MS, type LudoMatch } from '@diwan/contract';

import { Column, Row, Text } from '../../../components';
import { useTranslation } from '../../../locale';
import { addOpacity } from '../../../theme';
import { getSeatColors } from '../colors';
import { PlayerAvatar } from '../PlayerAvatar';
import { usePlayerName } from '../usePlayerName';
import { useStyles } from './table.styles';

/** Fills the panel, and shrinks until `deadlineMs`. It is information, so it runs with reduced motion too. */
function TurnTimer({ deadlineMs, color }: { deadlineMs: number; color: string }): ReactElement {
  const styles = useStyles();
  const share = useSharedValue(1);
  useEffect(() => {
    const duration = Math.max(0, deadlineMs - Date.now());
    share.set(Math.min(1, duration / LUDO_TURN_TIMEOUT_MS));
    share.set(withTiming(0, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
  }, [deadlineMs, share]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: share.get() }] }));
  return <Animated.View style={[styles.timer, { backgroundColor: color }, animatedStyle]} />;
}

interface PlayerPanelProps {
  match: LudoMatch;
  seat: number;
  tokens: number[];
  isActive: boolean;
  isAway: boolean;
  /** Set while this seat's timer runs. */
  deadlineMs: number | undefined;
}

/** Keeps its space when the seat is empty. */
export function PlayerPanel({
  match,
  seat,
  tokens,
  isActive,
  isAway,
  deadlineMs,
}: PlayerPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getName = usePlayerName(match);
  if (tokens.length === 0 && match.players.every(player => player.seat !== seat))
    return <View style={styles.panelSlot} />;

  const { shade, tint } = getSeatColors(seat);
  const homeCount = countFinishedLudoTokens(tokens);
  const presence = isAway ? t('ludo.player.away') : t('ludo.player.home', { value: homeCount });
  const textProps = {
    color: 'onArt',
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.1,
  } as const;
  return (
    <View style={styles.panelSlot}>
      <Row gap="xxs" style={[styles.panel, isActive && { borderColor: tint }]}>
        {deadlineMs !== undefined && (
          <TurnTimer deadlineMs={deadlineMs} color={addOpacity(shade, 0.85)} />
        )}
        <PlayerAvatar match={match} seat={seat} size={30} />
        <Column isFlexible>
          <Text {...textProps} variant="label" weight="bold">
            {seat === match.ownSeat ? t('common.you') : getName(seat)}
          </Text>
          <Text {...textProps} variant="caption">
            {tokens.length === 0 ? t('ludo.player.resigned') : presence}
          </Text>
        </Column>
      </Row>
    </View>
  );
}
