import { z } from 'zod';

import { ANSWERS } from '@/constants/answers';
import type { Answer, EventDate } from '@/services/api/generated';
import { nameSchema } from '@/utils/text';

/** Keyed by the event's date. Null is unanswered. */
export type DraftAnswers = Record<string, Answer | null | undefined>;

export interface ResponseFormValues {
  name: string;
  answers: DraftAnswers;
}

export const NO_ANSWERS_ERROR = 'Answer at least one date';

export function createResponseSchema(
  dates: EventDate[],
): z.ZodType<ResponseFormValues, ResponseFormValues> {
  return z.object({
    name: nameSchema,
    answers: z
      .record(z.string(), z.enum(ANSWERS).nullish())
      .refine((answers) => countAnsweredDates(dates, answers) > 0, NO_ANSWERS_ERROR),
  });
}

export function buildDraftAnswers(dates: EventDate[], answers: DraftAnswers): DraftAnswers {
  return Object.fromEntries(dates.map(({ date }) => [date, answers[date] ?? null]));
}

/** Leaves out unanswered dates, and dates that the organiser has since removed. */
export function getApplicableAnswers(
  dates: EventDate[],
  draftAnswers: DraftAnswers,
): Record<string, Answer> {
  const answers: Record<string, Answer> = {};
  for (const { date } of dates) {
    const answer = draftAnswers[date];
    if (answer) {
      answers[date] = answer;
    }
  }
  return answers;
}

export function countAnsweredDates(dates: EventDate[], draftAnswers: DraftAnswers): number {
  return Object.keys(getApplicableAnswers(dates, draftAnswers)).length;
}
