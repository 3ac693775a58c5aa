import type { Engine } from '@abt/engine';
import type * as BackgroundTask from 'expo-background-task';
import type * as TaskManager from 'expo-task-manager';

interface Libraries {
  taskManager: Pick<typeof TaskManager, 'defineTask'>;
  backgroundTask: Pick<typeof BackgroundTask, 'registerTaskAsync' | 'BackgroundTaskResult'>;
}

/** A registered task keeps its interval, so a new interval needs a new name. */
const TASK = { name: 'every-six-hours', minimumIntervalMin: 6 * 60 };

export function setUpBackgroundTask(
  { taskManager, backgroundTask }: Libraries,
  openEngine: () => Promise<Pick<Engine, 'runInBackground'>>,
  reportError: (error: unknown) => void,
): void {
  taskManager.defineTask(TASK.name, async () => {
    try {
      await (await openEngine()).runInBackground();
      return backgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      reportError(error);
      return backgroundTask.BackgroundTaskResult.Failed;
    }
  });
  backgroundTask
    .registerTaskAsync(TASK.name, { minimumInterval: TASK.minimumIntervalMin })
    .catch(reportError);
}
