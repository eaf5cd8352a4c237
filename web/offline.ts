/** While the browser is offline, shows when the page was last updated and disables writes. */
import { DateTime } from 'luxon';

import { formatClockTime } from '@/utils/localTime';

import { getElement, setText } from './dom';
import { addUpdateListener } from './morph';
import { preferences } from './preferences';
import { getTimeDisplay } from './times';

let lastUpdatedAt = Date.now();

export function setUpOfflineState(): void {
  addUpdateListener(() => {
    lastUpdatedAt = Date.now();
    updateOfflineState();
  });
  window.addEventListener('online', updateOfflineState);
  window.addEventListener('offline', updateOfflineState);
}

function updateOfflineState(): void {
  const isOffline = !navigator.onLine;
  if (isOffline) {
    const time = DateTime.fromMillis(lastUpdatedAt, { zone: getTimeDisplay().viewerZone });
    setText(getElement('#last-updated'), formatClockTime(time, preferences.is12HourClock));
  }
  getElement('#offline-bar').hidden = !isOffline;
  for (const button of document.querySelectorAll('form button:not([type="button"])')) {
    button.toggleAttribute('disabled', isOffline);
  }
}
