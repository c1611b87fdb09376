import pLimit from 'p-limit';

const queues = new Map<string, { limit: ReturnType<typeof pLimit>; taskCount: number }>();

/** Runs the tasks that share `key` one after another, in the order of the calls. */
export async function runInOrder<Result>(
  key: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const queue = queues.get(key) ?? { limit: pLimit(1), taskCount: 0 };
  queues.set(key, queue);
  queue.taskCount++;
  try {
    return await queue.limit(task);
  } finally {
    if (--queue.taskCount === 0) queues.delete(key);
  }
}
