import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createLudoBoard,
  getSnakeCell,
  ludoCommands,
  ludoEvents,
  ludoRoutes,
  snakeCommands,
  snakeEvents,
} from '@diwan/contract';

import { buildUser } from '../../../test/app/builders';
import { emitEvent, mockCommand, mockRoute } from '../../../test/app/fakeServer';
import { renderApp } from '../../../test/app/renderApp';
import { BoardArea } from '../games';

const MATCH_ID = buildUser().id;
const POSITION = {
  version: 3,
  board: { ...createLudoBoard([0, 2], 0), tokens: [[1, 9, -1, -1], [], [-1, -1, -1, -1], []] },
  awaySeats: [],
  turnRemainingMs: 20_000,
};

/** Jest has no layout pass. */
async function measureBoard() {
  const [area] = screen.UNSAFE_getByType(BoardArea).findAll(node => node.props.onLayout);
  await act(async () =>
    area.props.onLayout({ nativeEvent: { layout: { width: 390, height: 600 } } }),
  );
}

function press(name: string) {
  return screen
    .findByRole('button', { name })
    .then(button => act(async () => fireEvent.press(button)));
}

async function openLudoMatch() {
  const players = [0, 2].map(seat => ({ seat, user: buildUser(), status: 'joined' }));
  mockRoute(ludoRoutes.get, {
    id: MATCH_ID,
    state: 'playing',
    players,
    ownSeat: 0,
    ownPoints: 0,
    position: POSITION,
  });
  const { navigate } = await renderApp();
  await navigate('LudoMatch', { matchId: MATCH_ID });
  await screen.findByText('Your turn');
  await measureBoard();
}

async function startSnakeRun() {
  const { navigate } = await renderApp();
  await navigate('SnakeArena');
  const cells = [5, 4, 3].map(x => getSnakeCell({ x, y: 5 }));
  await emitEvent(snakeEvents.started, {
    runId: 'run',
    ownSlot: 0,
    players: [{ slot: 0, user: buildUser() }],
    state: {
      tick: 0,
      snakes: [{ slot: 0, cells, direction: 'right', score: 0, protectedUntilTick: 0 }],
      foods: [{ cell: getSnakeCell({ x: 6, y: 5 }), kind: 'star' }],
    },
  });
  await measureBoard();
}

test('a Ludo move is sent with the version of the roll that it answers', async () => {
  const moveToken = mockCommand(ludoCommands.move);
  await openLudoMatch();
  await emitEvent(ludoEvents.played, {
    matchId: MATCH_ID,
    steps: [{ type: 'roll', seat: 0, value: 2, outcome: 'move' }],
    position: { ...POSITION, version: 4, board: { ...POSITION.board, dice: 2 } },
  });

  await press('Move token 2 to square 11');

  expect(moveToken).toHaveBeenCalledWith({ matchId: MATCH_ID, version: 4, tokenIndex: 1 });
});

test('an arrow button turns the snake', async () => {
  const turnSnake = mockCommand(snakeCommands.turn);
  await startSnakeRun();

  await press('Up');

  expect(turnSnake).toHaveBeenCalledWith({ direction: 'up' });
});

test('a crash shows the score that the ticks added up to', async () => {
  await startSnakeRun();

  await emitEvent(snakeEvents.tick, { tick: 1 });
  await emitEvent(snakeEvents.tick, { tick: 2, crashedSlots: [0] });

  expect(screen.getByText('Game over')).toBeTruthy();
  expect(screen.getByText('50')).toBeTruthy();
});
