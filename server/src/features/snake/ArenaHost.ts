import { SNAKE_MAX_PLAYER_COUNT, snakeEvents, type SnakeDirection } from '@diwan/contract';

import { AppError, type Connection, type FeatureHost, type ServerContext } from '../../core';
import { findVisibleUser, listBlockedUserIds } from '../users';
import { Arena, type EndedRun, type Run } from './Arena';
import { listActiveUserIds, listBlocksAmong } from './repository';
import { recordSnakeScore } from './scores';

/** The arenas of this node. */
export class ArenaHost {
  private readonly arenas = new Set<Arena>();
  private readonly runsByUserId = new Map<string, Run>();

  constructor(
    private readonly context: ServerContext,
    private readonly jobs: FeatureHost['jobs'],
  ) {}

  listPlayerIds(): string[] {
    return [...this.runsByUserId.keys()];
  }

  /** Starts a run in the fullest arena that has a free slot and nobody with a block. */
  async join({ userId, socket }: Connection): Promise<void> {
    const [user, blockedIds] = await Promise.all([
      findVisibleUser(this.context.db, userId, userId),
      listBlockedUserIds(this.context.db, userId),
    ]);
    if (!user || !socket.connected) return;

    this.endRun(userId);
    const blockedArenas = new Set(blockedIds.map(id => this.runsByUserId.get(id)?.arena));
    const [arena = new Arena(this.context)] = [...this.arenas]
      .filter(open => open.runsBySlot.size < SNAKE_MAX_PLAYER_COUNT && !blockedArenas.has(open))
      .sort((left, right) => right.runsBySlot.size - left.runsBySlot.size);
    this.arenas.add(arena);
    this.runsByUserId.set(userId, arena.startRun(user, socket));
  }

  turn(connection: Connection, direction: SnakeDirection): void {
    const run = this.findRun(connection);
    if (!run) throw new AppError('SNAKE_NOT_PLAYING', 'This socket has no snake in an arena');
    run.arena.bufferTurn(run, direction);
  }

  leave(connection: Connection): void {
    if (this.findRun(connection)) this.endRun(connection.userId);
  }

  advanceArenas(): void {
    for (const arena of this.arenas) {
      for (const endedRun of arena.advance()) this.settleRun(endedRun);
    }
  }

  /** Ends the runs of suspended and deleted members, and of whoever blocked a player of their arena. */
  async enforceAccess(): Promise<void> {
    const playerIds = this.listPlayerIds();
    if (playerIds.length === 0) return;

    const activeIds = new Set(await listActiveUserIds(this.context.db, playerIds));
    for (const userId of playerIds) if (!activeIds.has(userId)) this.endRun(userId);
    for (const { blockerId, blockedId } of await listBlocksAmong(this.context.db, playerIds)) {
      if (this.runsByUserId.get(blockerId)?.arena === this.runsByUserId.get(blockedId)?.arena)
        this.endRun(blockerId);
    }
  }

  private findRun({ userId, socket }: Connection): Run | undefined {
    const run = this.runsByUserId.get(userId);
    return run?.socket === socket ? run : undefined;
  }

  private endRun(userId: string): void {
    const run = this.runsByUserId.get(userId);
    if (run) this.settleRun(run.arena.removeRun(run));
  }

  private settleRun({ run, score }: EndedRun): void {
    const userId = run.user.id;
    this.runsByUserId.delete(userId);
    if (run.arena.runsBySlot.size === 0) this.arenas.delete(run.arena);

    const durationMs = this.context.clock.getNow().getTime() - run.startedAt.getTime();
    this.jobs.runInBackground(async () => {
      const result = await recordSnakeScore(this.context, {
        runId: run.id,
        userId,
        score,
        durationMs,
      });
      run.socket.emit(snakeEvents.ended.name, result);
    });
  }
}

const arenaHosts = new WeakMap<ServerContext, ArenaHost>();

export function createArenaHost({ context, jobs }: FeatureHost): ArenaHost {
  const arenaHost = new ArenaHost(context, jobs);
  arenaHosts.set(context, arenaHost);
  return arenaHost;
}

export function getArenaHost(context: ServerContext): ArenaHost {
  const arenaHost = arenaHosts.get(context);
  if (!arenaHost) throw new Error('registerSnake has not run for this context');
  return arenaHost;
}
