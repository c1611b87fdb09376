import {
  addSnake,
  applySnakeTick,
  removeSnake,
  type Snake,
  type SnakeArenaState,
  type SnakeResult,
  type SnakeRunStart,
  type SnakeTick,
  type UserSummary,
} from '@diwan/contract';

/** The picture runs a little behind the newest tick, so a tail needs cells that it has already left. */
const VACATED_CELL_COUNT = 3;
const MAX_CRASH_COUNT = 4;

export interface Crash {
  tick: number;
  slot: number;
  cell: number;
}

export interface SnakeRun {
  id: string;
  status: 'playing' | 'ended' | 'disconnected';
  arena: SnakeArenaState;
  /** As last seen alive. */
  ownSnake: Snake;
  usersBySlot: Record<number, UserSummary>;
  trailsBySlot: Record<number, number[]>;
  recentCrashes: Crash[];
  result?: SnakeResult;
}

export type RunAction =
  | { type: 'started'; start: SnakeRunStart }
  | { type: 'tick'; delta: SnakeTick }
  | { type: 'playerJoined'; snake: Snake; user: UserSummary }
  | { type: 'playerLeft'; slot: number }
  | { type: 'ended'; result: SnakeResult }
  | { type: 'disconnected' }
  | { type: 'dismissed' };

function createRun({ runId, ownSlot, state, players }: SnakeRunStart): SnakeRun {
  const ownSnake = state.snakes.find(({ slot }) => slot === ownSlot);
  if (!ownSnake) throw new Error(`The snapshot has no snake in slot ${ownSlot}`);
  return {
    id: runId,
    status: 'playing',
    arena: state,
    ownSnake,
    usersBySlot: Object.fromEntries(players.map(({ slot, user }) => [slot, user])),
    trailsBySlot: Object.fromEntries(state.snakes.map(({ slot, cells }) => [slot, cells])),
    recentCrashes: [],
  };
}

function setArena(run: SnakeRun, arena: SnakeArenaState): SnakeRun {
  const ownSnake = arena.snakes.find(({ slot }) => slot === run.ownSnake.slot);
  return ownSnake ? { ...run, arena, ownSnake } : { ...run, arena, status: 'ended' };
}

function applyTick(run: SnakeRun, delta: SnakeTick): SnakeRun {
  const arena = applySnakeTick(run.arena, delta);
  const trails = arena.snakes.map(({ slot, cells }): [number, number[]] => [
    slot,
    [cells[0], ...(run.trailsBySlot[slot] ?? [])].slice(0, cells.length + VACATED_CELL_COUNT),
  ]);
  const crashes = run.arena.snakes
    .filter(({ slot }) => delta.crashedSlots?.includes(slot))
    .map(({ slot, cells }) => ({ tick: delta.tick, slot, cell: cells[0] }));
  return {
    ...setArena(run, arena),
    trailsBySlot: Object.fromEntries(trails),
    recentCrashes: [...run.recentCrashes, ...crashes].slice(-MAX_CRASH_COUNT),
  };
}

export function reduceRun(run: SnakeRun | null, action: RunAction): SnakeRun | null {
  if (action.type === 'started') return createRun(action.start);
  if (action.type === 'dismissed' || !run) return null;
  if (action.type === 'ended')
    return action.result.runId === run.id
      ? { ...run, status: 'ended', result: action.result }
      : run;
  if (run.status !== 'playing') return run;

  switch (action.type) {
    case 'tick':
      return applyTick(run, action.delta);
    case 'playerJoined':
      return {
        ...setArena(run, addSnake(run.arena, action.snake)),
        usersBySlot: { ...run.usersBySlot, [action.snake.slot]: action.user },
        trailsBySlot: { ...run.trailsBySlot, [action.snake.slot]: action.snake.cells },
      };
    case 'playerLeft':
      return setArena(run, removeSnake(run.arena, action.slot));
    case 'disconnected':
      return { ...run, status: 'disconnected' };
  }
}
