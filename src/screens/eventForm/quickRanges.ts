import { addDays, type DateRange, parseDate } from '@/utils/calendarDates';

export interface QuickRange {
  label: string;
  range: DateRange;
}

export function getQuickRanges(today: string): QuickRange[] {
  // Luxon numbers the weekdays from 1 for Monday to 7 for Sunday.
  const sunday = addDays(today, 7 - parseDate(today).weekday);
  const friday = addDays(sunday, -2);
  return [
    {
      label: 'This weekend',
      range: { startDate: today > friday ? today : friday, endDate: sunday },
    },
    { label: 'Next week', range: { startDate: addDays(sunday, 1), endDate: addDays(sunday, 7) } },
    { label: 'Next 2 weeks', range: { startDate: addDays(today, 1), endDate: addDays(today, 14) } },
  ];
}
