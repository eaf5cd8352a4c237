import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';
import { createAppStore, createStoreLoader } from '@/store/store';
import { refreshDevice } from '@/store/thunks/refresh';

import { device, server } from './fakes';

// The store notifies its subscribers of cache changes on the next animation frame.
const FRAME_DURATION_MS = 17;

let commitCount = 0;

/** Launches the real app on the fake device, by a link if `launchUrl` is given. */
export async function renderApp(launchUrl: string | null = null) {
  device.links.launchUrl = launchUrl;
  render(
    <Profiler id="app" onRender={() => commitCount++}>
      <App device={device} loadStore={createStoreLoader(device)} />
    </Profiler>,
  );
  await waitUntilIdle();
}

/** Ends the app as the system does: only what it has stored remains. */
function terminateApp() {
  screen.unmount();
  jest.clearAllTimers();
}

export async function restartApp(launchUrl: string | null = null) {
  terminateApp();
  await renderApp(launchUrl);
}

/** Ends the app, and runs the background task as a launch without a screen does. */
export async function runBackgroundRefresh() {
  terminateApp();
  await (await createAppStore(device)).dispatch(refreshDevice());
}

/** Runs `action`, such as a socket message, and waits for everything that it causes. */
export async function runAction(action: () => unknown) {
  await act(async () => void (await action()));
  await waitUntilIdle();
}

/** Advances the fake clock until a frame passes with no render and no request. */
export async function waitUntilIdle() {
  const countActivity = () => commitCount + server.requests.length;
  let previousCount;
  do {
    previousCount = countActivity();
    await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
  } while (countActivity() !== previousCount);
}
