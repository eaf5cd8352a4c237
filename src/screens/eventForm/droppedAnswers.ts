import type { DateTally } from '@/services/api/generated';
import { type DateRange, formatDate, isDateInRange } from '@/utils/calendarDates';
import { formatCount } from '@/utils/text';

/** Returns the warning for changing the range to `newRange`, or null if that drops no answer. */
export function buildDroppedAnswersWarning(
  tallies: DateTally[],
  newRange: DateRange,
): { title: string; message: string } | null {
  const droppedTallies = tallies.filter(
    (tally) => !isDateInRange(tally.date, newRange) && countAnswers(tally) > 0,
  );
  if (droppedTallies.length === 0) {
    return null;
  }
  const answerCount = droppedTallies.reduce((total, tally) => total + countAnswers(tally), 0);
  const dates = droppedTallies.map(({ date }) => formatDate(date)).join(', ');
  return {
    title: `Drop ${formatCount(answerCount, 'answer')}?`,
    message: `The new range leaves out ${dates}. What people answered there will be deleted for good.`,
  };
}

function countAnswers({ yesCount, maybeCount, noCount }: DateTally): number {
  return yesCount + maybeCount + noCount;
}
