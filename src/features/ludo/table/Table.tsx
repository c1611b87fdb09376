import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  getLudoTokens,
  listLudoMoves,
  LUDO_SEAT_COUNT,
  ludoCommands,
  type LudoMatch,
  type LudoMove,
  type LudoPosition,
} from '@diwan/contract';

import { sendCommand, useIsConnected } from '../../../api';
import { Column, Row, useAsyncAction, useKeepScreenOn } from '../../../components';
import { useTheme } from '../../../theme';
import { BoardArea, UNMIRRORED_STYLE } from '../../games';
import { Board } from './Board';
import { MatchResult } from './MatchResult';
import { PlayerPanel } from './PlayerPanel';
import { PANEL_HEIGHT, useStyles } from './table.styles';
import { TurnBar } from './TurnBar';
import { usePlayback } from './usePlayback';

const TOP_CORNERS = [1, 2];
const BOTTOM_CORNERS = [0, 3];

export function Table({
  match,
  fetchedPosition,
}: {
  match: LudoMatch;
  fetchedPosition: LudoPosition;
}): ReactElement {
  useKeepScreenOn();
  const styles = useStyles();
  const { spacing } = useTheme();
  const playback = usePlayback(match.id, fetchedPosition);
  const { board, version, awaySeats } = playback.position;
  const [frame] = playback.frames;
  const { tokens } = frame ?? board;
  const activeSeat = frame?.seat ?? board.turn;
  const isOver = board.winner !== null || getLudoTokens(board, match.ownSeat).length === 0;
  const isTimerShown = useIsConnected() && !frame && !isOver;
  const canAct = isTimerShown && board.turn === match.ownSeat;

  const [moveToken, isMoving] = useAsyncAction(({ tokenIndex }: LudoMove) =>
    sendCommand(ludoCommands.move, { matchId: match.id, version, tokenIndex }),
  );

  function renderPanels(corners: number[], width: number): ReactElement {
    const seats = corners.map(corner => (corner + match.ownSeat) % LUDO_SEAT_COUNT);
    return (
      <Row justify="space-between" style={{ width }}>
        {seats.map(seat => (
          <PlayerPanel
            key={seat}
            match={match}
            seat={seat}
            tokens={getLudoTokens({ tokens }, seat)}
            isActive={seat === activeSeat}
            isAway={awaySeats.includes(seat)}
            deadlineMs={isTimerShown && seat === activeSeat ? playback.deadlineMs : undefined}
          />
        ))}
      </Row>
    );
  }

  return (
    <Column isFlexible>
      <BoardArea style={[styles.area, UNMIRRORED_STYLE]}>
        {({ width, height }) => {
          const fullWidth = width - 2 * spacing.xs;
          const boardSize = Math.min(fullWidth, height - 2 * (PANEL_HEIGHT + spacing.xs));
          return (
            <>
              {renderPanels(TOP_CORNERS, fullWidth)}
              <Board
                size={boardSize}
                tokens={tokens}
                ownSeat={match.ownSeat}
                activeSeat={activeSeat}
                moves={canAct && !isMoving ? listLudoMoves(board) : []}
                onMove={moveToken}
              />
              {renderPanels(BOTTOM_CORNERS, fullWidth)}
            </>
          );
        }}
      </BoardArea>
      {isOver && !frame ? (
        <>
          <View style={[styles.turnBar, styles.hidden]} />
          <MatchResult match={match} board={board} />
        </>
      ) : (
        <TurnBar match={match} playback={playback} canAct={canAct} />
      )}
    </Column>
  );
}
