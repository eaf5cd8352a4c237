/** The viewer's zone and clock. They are cookies because localStorage throws where it is blocked. */

export interface Preferences {
  /** Null follows the device. */
  zone: string | null;
  is12HourClock: boolean;
}

const CLOCK_MAX_AGE_SECONDS = 400 * 24 * 60 * 60;

const cookies = new URLSearchParams(document.cookie.replaceAll('; ', '&'));

export const preferences: Preferences = {
  zone: cookies.get('zone'),
  is12HourClock: cookies.get('clock') === '12',
};

/** The zone lasts for the browser's session, so that it does not outlive a journey. */
export function saveZone(zone: string): void {
  preferences.zone = zone;
  document.cookie = `zone=${encodeURIComponent(zone)}; path=/e; samesite=lax`;
}

export function saveClock(is12HourClock: boolean): void {
  preferences.is12HourClock = is12HourClock;
  const hourCount = is12HourClock ? 12 : 24;
  document.cookie = `clock=${hourCount}; path=/e; samesite=lax; max-age=${CLOCK_MAX_AGE_SECONDS}`;
}
