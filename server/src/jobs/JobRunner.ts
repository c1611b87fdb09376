import {
  parseCronItems,
  run,
  Logger as WorkerLogger,
  type CronItem,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { PendingTasks } from '../core/PendingTasks';
import type { JobDefinition } from './jobQueue';

const WORKER_CONCURRENCY = 2;

export class JobRunner {
  private readonly taskList: TaskList = {};
  private readonly cronItems: CronItem[] = [];
  private readonly intervals: { intervalMs: number; task: () => Promise<void> }[] = [];
  private readonly timers: NodeJS.Timeout[] = [];
  private readonly pendingTasks: PendingTasks;
  private runner: Runner | undefined;

  constructor(
    private readonly pool: Pool,
    private readonly logger: Logger,
  ) {
    this.pendingTasks = new PendingTasks(logger);
  }

  /** Runs queued jobs on one of the nodes. A job that throws is retried, so `handler` must be idempotent. */
  handle<Payload>(job: JobDefinition<Payload>, handler: (payload: Payload) => Promise<void>): void {
    this.taskList[job.name] = async payload => {
      try {
        await handler(payload as Payload);
      } catch (error) {
        this.logger.error({ err: error, job: job.name }, 'job failed');
        throw error;
      }
    };
  }

  /** Runs `task` on one of the nodes, on a cron `pattern` in UTC. */
  schedule(name: string, pattern: string, task: () => Promise<void>): void {
    this.handle({ name }, task);
    this.cronItems.push({ task: name, match: pattern });
  }

  /** Runs `task` on every node each `intervalMs`, and skips a turn while the previous one runs. */
  repeat(intervalMs: number, task: () => Promise<void>): void {
    this.intervals.push({ intervalMs, task });
  }

  /** Runs `task` now, without a retry. Shutdown waits for it. */
  runInBackground(task: () => Promise<unknown>): void {
    this.pendingTasks.run(task);
  }

  async start(): Promise<void> {
    this.runner = await run({
      pgPool: this.pool,
      concurrency: WORKER_CONCURRENCY,
      noHandleSignals: true,
      taskList: this.taskList,
      parsedCronItems: parseCronItems(this.cronItems),
      // The worker's own messages quote error text, which can hold member data.
      logger: new WorkerLogger(() => () => undefined),
    });
    for (const { intervalMs, task } of this.intervals) this.startInterval(intervalMs, task);
  }

  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    await this.runner?.stop();
    await this.pendingTasks.waitUntilIdle();
  }

  private startInterval(intervalMs: number, task: () => Promise<void>): void {
    let isRunning = false;
    const runUnlessBusy = (): void => {
      if (isRunning) return;
      isRunning = true;
      this.pendingTasks.run(() => task().finally(() => (isRunning = false)));
    };
    this.timers.push(setInterval(runUnlessBusy, intervalMs));
  }
}
