import { getCalendars } from 'expo-localization';

export interface LocaleAdapter {
  /** As the device reports it, which is not always an IANA name. */
  getTimeZone(): string | null;
  /** 0 is Sunday and 1 is Monday. */
  getFirstWeekday(): number;
}

export const locale: LocaleAdapter = {
  getTimeZone: () => getCalendars()[0].timeZone,
  // expo-localization counts from 1 for Sunday.
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? 2) - 1,
};
