import { chunked } from '@abt/core';
import { Refusal } from '../refusal';

/** How a caller follows and cancels long work. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
}

export interface Task {
  /** Reports progress, lets the screen draw, and refuses with `cancelled` once that is so. */
  pace: (done: number) => Promise<void>;
  /** A stage of the work, whose own progress runs from 0 to 1. */
  part: (from: number, to: number) => Task;
}

const WORK_BETWEEN_PAUSES_MS = 30;
const BATCH_SIZE = 500;

export function createTask({ signal, onProgress }: TaskOptions = {}): Task {
  let resumedAt = performance.now();

  async function pace(done: number) {
    if (performance.now() - resumedAt >= WORK_BETWEEN_PAUSES_MS) {
      onProgress?.(done);
      await new Promise((resolve) => setTimeout(resolve, 0));
      resumedAt = performance.now();
    }
    if (signal?.aborted) throw new Refusal('cancelled');
  }

  const span = (start: number, length: number): Task => ({
    pace: (done) => pace(start + done * length),
    part: (from, to) => span(start + from * length, (to - from) * length),
  });
  return span(0, 1);
}

export async function inBatches<T>(task: Task, items: readonly T[], work: (batch: T[]) => unknown) {
  const batches = chunked(items, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    await work(batch);
    await task.pace((index + 1) / batches.length);
  }
}

export const forEachPaced = <T>(task: Task, items: readonly T[], visit: (item: T) => void) =>
  inBatches(task, items, (batch) => batch.forEach(visit));

/** Pairs each item with a stage of the task in proportion to its size. */
export function shareOut<T>(task: Task, items: readonly T[], sizeOf: (item: T) => number) {
  const total = items.reduce((size, item) => size + sizeOf(item), 0) || 1;
  let done = 0;
  return items.map((item): [T, Task] => {
    const from = done;
    done += sizeOf(item);
    return [item, task.part(from / total, done / total)];
  });
}
