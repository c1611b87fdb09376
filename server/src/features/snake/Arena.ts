import {
  addSnake,
  advanceSnakeArena,
  bufferSnakeTurn,
  createSnakeArena,
  removeSnake,
  snakeEvents,
  spawnSnake,
  type EventDefinition,
  type Snake,
  type SnakeArenaState,
  type SnakeDirection,
  type SnakeTick,
  type UserSummary,
} from '@diwan/contract';

import { createId, type Connection, type ServerContext } from '../../core';

/** One life of one player. */
export interface Run {
  id: string;
  arena: Arena;
  slot: number;
  user: UserSummary;
  socket: Connection['socket'];
  startedAt: Date;
  bufferedTurns: SnakeDirection[];
}

export interface EndedRun {
  run: Run;
  score: number;
}

/** A grid and the sockets that play on it, all on this node. */
export class Arena {
  readonly runsBySlot = new Map<number, Run>();
  private readonly channel = `snake:${createId()}`;
  private state: SnakeArenaState;

  constructor(private readonly context: ServerContext) {
    this.state = createSnakeArena(context.random);
  }

  startRun(user: UserSummary, socket: Run['socket']): Run {
    const snake = spawnSnake(this.state, this.context.random);
    const run: Run = {
      id: createId(),
      arena: this,
      slot: snake.slot,
      user,
      socket,
      startedAt: this.context.clock.getNow(),
      bufferedTurns: [],
    };
    this.state = addSnake(this.state, snake);
    this.runsBySlot.set(run.slot, run);

    this.broadcast(snakeEvents.playerJoined, { snake, user });
    void socket.join(this.channel);
    this.broadcast(
      snakeEvents.started,
      {
        runId: run.id,
        ownSlot: run.slot,
        state: this.state,
        players: [...this.runsBySlot.values()].map(other => ({
          slot: other.slot,
          user: other.user,
        })),
      },
      socket.id,
    );
    return run;
  }

  bufferTurn(run: Run, direction: SnakeDirection): void {
    run.bufferedTurns = bufferSnakeTurn(this.getSnake(run), run.bufferedTurns, direction);
  }

  removeRun(run: Run): EndedRun {
    const { score } = this.getSnake(run);
    this.state = removeSnake(this.state, run.slot);
    this.broadcast(snakeEvents.playerLeft, { slot: run.slot });
    this.releaseSlot(run);
    return { run, score };
  }

  /** Plays one tick, and returns the runs that crashed in it. */
  advance(): EndedRun[] {
    const turns: SnakeTick['turns'] = [];
    for (const run of this.runsBySlot.values()) {
      const direction = run.bufferedTurns.shift();
      if (direction) turns.push([run.slot, direction]);
    }
    const { state, delta, crashedSnakes } = advanceSnakeArena(
      this.state,
      turns,
      this.context.random,
    );
    this.state = state;
    this.broadcast(snakeEvents.tick, delta);

    return crashedSnakes.flatMap(({ slot, score }) => {
      const run = this.runsBySlot.get(slot);
      if (run) this.releaseSlot(run);
      return run ? [{ run, score }] : [];
    });
  }

  private getSnake(run: Run): Snake {
    const snake = this.state.snakes.find(({ slot }) => slot === run.slot);
    if (!snake) throw new Error(`Slot ${run.slot} has no snake`);
    return snake;
  }

  private releaseSlot(run: Run): void {
    this.runsBySlot.delete(run.slot);
    void run.socket.leave(this.channel);
  }

  /** `local` keeps the ticks off Redis. */
  private broadcast<Payload>(
    event: EventDefinition<Payload>,
    payload: NoInfer<Payload>,
    channel = this.channel,
  ): void {
    this.context.realtime.io.local.to(channel).emit(event.name, payload);
  }
}
