import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import type { EventData } from '@/hooks/useEventData';
import type { Answer } from '@/services/api/generated';
import { formatReplyBy } from '@/utils/eventStatus';
import type { PollDate } from '@/utils/pollDates';
import { joinParts } from '@/utils/text';
import { getZoneCity } from '@/utils/timeZones';

import { DateRow } from './DateRow';
import type { ResponseFormValues } from './responseForm';
import { SetAllButton } from './SetAllButton';
import { useCalendarCheck } from './useCalendarCheck';

interface DateListProps {
  data: EventData;
  isReadOnly: boolean;
}

export function DateList({ data, isReadOnly }: DateListProps): ReactNode {
  const { control, setValue } = useFormContext<ResponseFormValues>();
  const { event, dates, display, ownResponse } = data;

  function setAnswers(selectedDates: PollDate[], answer: Answer | null): void {
    selectedDates.forEach(({ date }) => setValue(`answers.${date}`, answer, { shouldDirty: true }));
  }

  const { conflicts, checkCalendar } = useCalendarCheck(data, (busyDates) =>
    setAnswers(busyDates, 'no'),
  );

  return (
    <>
      <SectionHeading
        title={isReadOnly ? 'The dates' : 'When can you come?'}
        caption={joinParts(
          [`Shown in ${getZoneCity(display.viewerZone)} time`, formatReplyBy(event)],
          '\n',
        )}
      >
        {!isReadOnly && <SetAllButton onSelect={(answer) => setAnswers(dates, answer)} />}
      </SectionHeading>
      <ListCard style={styles.card}>
        {!isReadOnly && (
          <ListRow icon="calendar-outline" label="Check my calendar" onPress={checkCalendar}>
            <Icon name="chevron-forward" size={16} />
          </ListRow>
        )}
        {dates.map((date) => (
          <DateRow
            key={date.date}
            control={control}
            date={date}
            savedAnswer={ownResponse?.answers[date.date]}
            isReadOnly={isReadOnly}
            conflictTitle={conflicts.get(date.date)?.title}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.large, paddingRight: spacing.medium },
});
