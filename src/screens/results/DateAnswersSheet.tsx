import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { PersonRow } from '@/components/PersonRow';
import { Icon } from '@/components/ui/Icon';
import { Sheet, type SheetControls } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ANSWER_STYLES, ANSWERS } from '@/constants/answers';
import type { ResultsRow } from '@/services/api/generated';
import type { PollDate } from '@/utils/pollDates';
import { joinParts } from '@/utils/text';

interface DateAnswersSheetProps extends SheetControls {
  date: PollDate;
  responses: ResultsRow[];
}

/** Lists who said what about one date. */
export function DateAnswersSheet({
  date,
  responses,
  ...controls
}: DateAnswersSheetProps): ReactNode {
  const groups = [...ANSWERS, 'none' as const]
    .map((answer) => ({
      ...ANSWER_STYLES[answer],
      rows: responses.filter(({ answers }) => (answers[date.date] ?? 'none') === answer),
    }))
    .filter(({ rows }) => rows.length > 0);

  return (
    <Sheet
      title={date.labels.longDay}
      subtitle={joinParts([date.labels.time, date.eventDayNote, `Score ${date.score}`])}
      {...controls}
    >
      <ScrollView>
        <Column gap="gutter">
          {groups.map(({ label, icon, color, rows }) => (
            <Column key={label} role="group" aria-label={label} gap="small">
              <Row gap="tiny">
                <Icon name={`${icon}-circle`} size={18} color={color} />
                <Text variant="label" color={color} role="heading">
                  {label} · {rows.length}
                </Text>
              </Row>
              {rows.map(({ id, displayName }) => (
                <PersonRow key={id} name={displayName} />
              ))}
            </Column>
          ))}
        </Column>
      </ScrollView>
    </Sheet>
  );
}
