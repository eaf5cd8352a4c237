import type { CalendarAdapter, CalendarEntry } from '@/services/device/calendar';
import type { BusyPeriod } from '@/utils/calendarConflicts';

export class FakeCalendar implements CalendarAdapter {
  isPermissionGranted = true;
  isWritable = true;
  busyPeriods: BusyPeriod[] = [];
  readonly entriesById: Record<string, CalendarEntry> = {};

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async saveEntry(entry: CalendarEntry, existingId: string | null): Promise<string | null> {
    if (!this.isWritable) {
      return null;
    }
    const isUpdate = existingId !== null && existingId in this.entriesById;
    const id = isUpdate ? existingId : `entry-${Math.random()}`;
    this.entriesById[id] = entry;
    return id;
  }

  async listBusyPeriods(startDate: Date, endDate: Date): Promise<BusyPeriod[]> {
    return this.busyPeriods.filter(
      (period) => period.endDate >= startDate && period.startDate <= endDate,
    );
  }
}
