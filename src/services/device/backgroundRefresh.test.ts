import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundRefresh } from './backgroundRefresh';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

async function registerAndRunTask(refreshEvents: () => Promise<void>) {
  await registerBackgroundRefresh(refreshEvents);
  const [, runTask] = (defineTask as jest.Mock).mock.lastCall;
  return runTask();
}

it('defines and registers the task before it returns', () => {
  void registerBackgroundRefresh(jest.fn());

  expect(defineTask).toHaveBeenCalledWith('refresh-events', expect.any(Function));
  expect(registerTaskAsync).toHaveBeenCalledWith('refresh-events', { minimumInterval: 30 });
});

it('reports success after the refresh', async () => {
  expect(await registerAndRunTask(() => Promise.resolve())).toBe(BackgroundTaskResult.Success);
});

it('rejects if the refresh fails', async () => {
  const error = new Error('Keychain is locked');

  await expect(registerAndRunTask(() => Promise.reject(error))).rejects.toBe(error);
});
