import { IANAZone } from 'luxon';

/** Devices can report no zone, `Etc/Unknown`, or a bare offset such as `GMT+1` or `+01:00`. */
export function isNamedZone(zone: string | null | undefined): zone is string {
  return typeof zone === 'string' && /^[A-Za-z]/.test(zone) && IANAZone.create(zone).isValid;
}

/** Returns `zone`, or `fallbackZone` if this device cannot use it. */
export function resolveZone(zone: string | null | undefined, fallbackZone: string): string {
  return isNamedZone(zone) ? zone : fallbackZone;
}

// Browsers and phones still report these zones by their former names.
const CURRENT_CITY_NAMES: Record<string, string> = {
  Calcutta: 'Kolkata',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh',
};

/** `America/New_York` gives `New York`. */
export function getZoneCity(zone: string): string {
  const city = zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return CURRENT_CITY_NAMES[city] ?? city;
}
