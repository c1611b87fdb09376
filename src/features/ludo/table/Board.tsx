import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { LUDO_PROGRESS, type LudoMove } from '@diwan/contract';

import { Pressable } from '../../../components';
import { useTranslation } from '../../../locale';
import { addOpacity } from '../../../theme';
import { getSeatColors } from '../colors';
import { BoardImage } from './BoardImage';
import { getTokenPoint, GRID_SIZE, placeTokens, type Point } from './geometry';
import { FRAME_WIDTH, TARGET_SIZE, useStyles } from './table.styles';
import { Token } from './Token';

interface BoardProps {
  size: number;
  tokens: number[][];
  ownSeat: number;
  activeSeat: number;
  /** The viewer's legal moves. Empty while input is paused. */
  moves: LudoMove[];
  onMove: (move: LudoMove) => void;
}

export function Board({
  size,
  tokens,
  ownSeat,
  activeSeat,
  moves,
  onMove,
}: BoardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const gridSize = size - 2 * FRAME_WIDTH;
  const squareSize = gridSize / GRID_SIZE;
  const { main, shade } = getSeatColors(ownSeat);

  function getFrame({ x, y }: Point, length: number): ViewStyle {
    return {
      left: x * squareSize - length / 2,
      top: y * squareSize - length / 2,
      width: length,
      height: length,
    };
  }

  function describeMove({ tokenIndex, from, to, captures }: LudoMove): string {
    const number = tokenIndex + 1;
    if (from === LUDO_PROGRESS.yard) return t('ludo.token.enter', { number });
    return captures.length > 0
      ? t('ludo.token.capture', { number })
      : t('ludo.token.move', { number, square: to });
  }

  return (
    <View style={styles.frame}>
      <View>
        <View aria-hidden style={styles.squares}>
          <BoardImage size={gridSize} ownSeat={ownSeat} />
        </View>
        {moves.map(move => (
          <View
            key={move.tokenIndex}
            style={[
              styles.destination,
              getFrame(getTokenPoint(move, move.to, ownSeat), 1.3 * squareSize),
              { borderColor: shade, backgroundColor: addOpacity(main, 0.25) },
            ]}
          />
        ))}
        {placeTokens(tokens, ownSeat).map(token => (
          <Token
            key={`${token.seat}/${token.tokenIndex}`}
            {...token}
            squareSize={squareSize}
            isRaised={token.seat === activeSeat}
            isMovable={moves.some(
              move => move.seat === token.seat && move.tokenIndex === token.tokenIndex,
            )}
          />
        ))}
        {moves.map(move => (
          <Pressable
            key={move.tokenIndex}
            label={describeMove(move)}
            onPress={() => onMove(move)}
            style={[styles.target, getFrame(getTokenPoint(move, move.from, ownSeat), TARGET_SIZE)]}
          />
        ))}
        {/* A target is wider than a square. Where two overlap, the square under the finger decides. */}
        {moves.map(move => (
          <Pressable
            key={move.tokenIndex}
            aria-hidden
            tabIndex={-1}
            label={describeMove(move)}
            onPress={() => onMove(move)}
            style={[styles.target, getFrame(getTokenPoint(move, move.from, ownSeat), squareSize)]}
          />
        ))}
      </View>
    </View>
  );
}
