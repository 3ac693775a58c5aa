import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createListeners } from '../listeners';
import { createBulkWriteGate } from './bulkWriteGate';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** A paused gate with one write waiting at it. */
function createPausedGate() {
  const listeners = createListeners();
  const gate = createBulkWriteGate({ isActive: () => true, onChange: listeners.add });
  const resumeBulkWrites = gate.pauseBulkWrites();
  const startWrite = vi.fn();
  void gate.waitUntilResumed().then(startWrite);
  const leaveForeground = () => listeners.all().forEach((listener) => listener(false));
  return { ...gate, resumeBulkWrites, startWrite, leaveForeground };
}

test('a bulk write starts once the pause is resumed', async () => {
  const { resumeBulkWrites, startWrite } = createPausedGate();
  await vi.advanceTimersByTimeAsync(1000);
  expect(startWrite).not.toHaveBeenCalled();

  resumeBulkWrites();
  await vi.advanceTimersByTimeAsync(0);

  expect(startWrite).toHaveBeenCalled();
});

test('a bulk write also waits for a pause that overlaps the first', async () => {
  const { pauseBulkWrites, resumeBulkWrites, startWrite } = createPausedGate();

  pauseBulkWrites();
  resumeBulkWrites();
  await vi.advanceTimersByTimeAsync(1000);

  expect(startWrite).not.toHaveBeenCalled();
});

test('a pause that is never resumed times out', async () => {
  const { startWrite } = createPausedGate();

  await vi.advanceTimersByTimeAsync(5000);

  expect(startWrite).toHaveBeenCalled();
});

test('a pause ends in the background, where its timer may never fire', async () => {
  const { leaveForeground, startWrite } = createPausedGate();

  leaveForeground();
  await vi.advanceTimersByTimeAsync(0);

  expect(startWrite).toHaveBeenCalled();
});
