/** Without a network or the server, shows when the page was last updated and disables writes. */
import { DateTime } from 'luxon';

import { formatClockTime } from '@/utils/localTime';

import { getElement, setText } from './dom';
import { addUpdateListener } from './morph';
import { preferences } from './preferences';
import { getTimeDisplay } from './times';

let lastUpdatedAt = Date.now();
let isServerReachable = true;

export function setUpOfflineState(): void {
  addUpdateListener(() => {
    lastUpdatedAt = Date.now();
    updateOfflineState();
  });
  window.addEventListener('online', updateOfflineState);
  window.addEventListener('offline', updateOfflineState);
}

export function setServerReachable(isReachable: boolean): void {
  isServerReachable = isReachable;
  updateOfflineState();
}

function updateOfflineState(): void {
  const isOffline = !navigator.onLine || !isServerReachable;
  if (isOffline) {
    const time = DateTime.fromMillis(lastUpdatedAt, { zone: getTimeDisplay().viewerZone });
    setText(getElement('#last-updated'), formatClockTime(time, preferences.is12HourClock));
  }
  getElement('#offline-bar').hidden = !isOffline;
  for (const button of document.querySelectorAll('form button:not([type="button"])')) {
    button.toggleAttribute('disabled', isOffline);
  }
}
