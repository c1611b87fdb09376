import type { Logger } from 'pino';

/** Tracks work that no caller awaits, so that failures are logged and shutdown can wait for it. */
export class PendingTasks {
  private readonly tasks = new Set<Promise<void>>();

  constructor(private readonly logger: Logger) {}

  run(startTask: () => Promise<unknown>): void {
    const task: Promise<void> = startTask()
      .catch((error: unknown) => this.logger.error({ err: error }, 'background task failed'))
      .then(() => void this.tasks.delete(task));
    this.tasks.add(task);
  }

  async waitUntilIdle(): Promise<void> {
    while (this.tasks.size > 0) await Promise.all(this.tasks);
  }
}
