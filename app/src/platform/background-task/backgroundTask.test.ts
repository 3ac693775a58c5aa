import { expect, test, vi } from 'vitest';
import { setUpBackgroundTask } from './backgroundTask';

const BackgroundTaskResult = { Success: 1, Failed: 2 };

function setUp(openEngine, registerTaskAsync = vi.fn(async () => undefined)) {
  const [defineTask, reportError] = [vi.fn(), vi.fn()];
  setUpBackgroundTask(
    { taskManager: { defineTask }, backgroundTask: { registerTaskAsync, BackgroundTaskResult } },
    openEngine,
    reportError,
  );
  const [name, task] = defineTask.mock.calls[0];
  return { name, task, registerTaskAsync, reportError };
}

test('the task is defined at once, registered for six hours, and runs the engine', async () => {
  const runInBackground = vi.fn();
  const { name, task, registerTaskAsync } = setUp(async () => ({ runInBackground }));

  expect(registerTaskAsync).toHaveBeenCalledExactlyOnceWith(name, { minimumInterval: 360 });
  expect(await task()).toBe(BackgroundTaskResult.Success);
  expect(runInBackground).toHaveBeenCalledOnce();
});

test('a database that does not open and a refused registration are reported', async () => {
  const fail = () => Promise.reject(new Error('no'));
  const { task, reportError } = setUp(fail, fail);

  expect(await task()).toBe(BackgroundTaskResult.Failed);
  expect(reportError).toHaveBeenCalledTimes(2);
});
