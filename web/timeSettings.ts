/** The dialog in which the viewer chooses a time zone and a clock. */
import { getZoneCity, isNamedZone } from '@/utils/timeZones';

import { getElement } from './dom';
import { saveClock, saveZone } from './preferences';
import { getDeviceZone, getTimeDisplay, localizeTimes } from './times';

export function setUpTimeSettings(): void {
  const dialog = getElement<HTMLDialogElement>('#time-settings');
  const zoneSelect = getElement<HTMLSelectElement>('#zone-select');
  const twelveHourRadio = getElement<HTMLInputElement>('#clock-12');

  getElement('#time-settings-button').addEventListener('click', () => {
    const { eventZone, viewerZone, is12HourClock } = getTimeDisplay();
    zoneSelect.replaceChildren(...createSuggestedOptions(eventZone), createAllZonesGroup());
    zoneSelect.value = viewerZone;
    twelveHourRadio.checked = is12HourClock;
    dialog.showModal();
  });

  dialog.addEventListener('change', ({ target }) => {
    if (target === zoneSelect) {
      saveZone(zoneSelect.value);
    } else {
      saveClock(twelveHourRadio.checked);
    }
    localizeTimes(document);
  });
}

function createSuggestedOptions(eventZone: string): HTMLOptionElement[] {
  const deviceZone = getDeviceZone();
  const eventOption = createZoneOption(eventZone, 'the event');
  return isNamedZone(deviceZone) && deviceZone !== eventZone
    ? [createZoneOption(deviceZone, 'this device'), eventOption]
    : [eventOption];
}

function createAllZonesGroup(): HTMLOptGroupElement {
  const options = Intl.supportedValuesOf('timeZone')
    .map((zone) => createZoneOption(zone, zone.replace(/\/.*/, '')))
    .sort((first, second) => first.text.localeCompare(second.text));
  const group = document.createElement('optgroup');
  group.label = 'All time zones';
  group.append(...options);
  return group;
}

function createZoneOption(zone: string, hint: string): HTMLOptionElement {
  return new Option(`${getZoneCity(zone)} (${hint})`, zone);
}
