import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'refresh-events';
// The operating system treats this as a lower bound, and decides when the task runs.
const MINIMUM_INTERVAL_MINUTES = 30;

/** Call this while the entry module loads: a background launch mounts no component. */
export function registerBackgroundRefresh(refreshEvents: () => Promise<void>): Promise<void> {
  TaskManager.defineTask(TASK_NAME, async () => {
    await refreshEvents();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
