import { z } from 'zod';

import { COVER_IDS } from '@/constants/covers';
import { MAX_DATE_COUNT, MAX_PLACE_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import type { EventCreate, EventDetails } from '@/services/api/generated';
import { countDates, type DateRange, getToday } from '@/utils/calendarDates';
import { createTextSchema, nameSchema } from '@/utils/text';

/** An empty `startDate`, `endDate` or `tz` has not been chosen yet. */
export type EventFormValues = Required<EventCreate>;

export const EMPTY_DATES = { startDate: '', endDate: '', replyByDate: null };

const fieldsSchema = z.object({
  coverId: z.enum(COVER_IDS),
  title: createTextSchema(MAX_TITLE_LENGTH, 'Enter a title'),
  place: createTextSchema(MAX_PLACE_LENGTH, 'Enter a place'),
  startDate: z.string().min(1, 'Choose the dates'),
  endDate: z.string(),
  meetTime: z.string(),
  tz: z.string().min(1, 'Choose a time zone'),
  organizerName: nameSchema,
  replyByDate: z.string().nullable(),
});

/** `savedStartDate` is the start date of the event being edited, which may stay in the past. */
export function createEventFormSchema(
  savedStartDate: string,
): z.ZodType<EventFormValues, EventFormValues> {
  return fieldsSchema.superRefine(({ startDate, endDate, replyByDate, tz }, context) => {
    const addError = (field: keyof EventFormValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (!startDate) {
      return;
    }
    if (startDate !== savedStartDate && startDate < getToday(tz)) {
      addError('startDate', 'That date has passed');
    }
    const rangeError = getRangeError({ startDate, endDate });
    if (rangeError) {
      addError('endDate', rangeError);
    }
    if (replyByDate && replyByDate > endDate) {
      addError('replyByDate', 'The reply-by date can’t be after the last date');
    }
  });
}

export function getRangeError(range: DateRange): string | undefined {
  return countDates(range) > MAX_DATE_COUNT ? `Up to ${MAX_DATE_COUNT} days` : undefined;
}

export function getFormValues(event: EventDetails): EventFormValues {
  return {
    coverId: event.coverId,
    title: event.title,
    place: event.place,
    startDate: event.startDate,
    endDate: event.endDate,
    meetTime: event.meetTime,
    tz: event.tz,
    organizerName: event.organizerName,
    replyByDate: event.replyByDate,
  };
}
