import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import type { EventData } from '@/hooks/useEventData';
import { formatTimes } from '@/utils/pollDates';
import { formatCount, joinParts } from '@/utils/text';
import { getZoneCity } from '@/utils/timeZones';

import { DateAnswersSheet } from './DateAnswersSheet';
import { GridText } from './GridText';
import { ResultsGrid } from './ResultsGrid';

const CARD_PADDING = 14;

export function ResultsCard({ data, width }: { data: EventData; width: number }): ReactNode {
  const { dates, results, display } = data;
  // The date outlives `isOpen`, so that the sheet keeps its content while it fades out.
  const [sheet, setSheet] = useState({ date: '', isOpen: false });
  const sheetDate = dates.find(({ date }) => date === sheet.date);
  const months = [...new Set(dates.map(({ labels }) => labels.month))];
  const caption = joinParts([
    formatCount(results.responses.length, 'answer'),
    `${formatTimes(dates)} ${getZoneCity(display.viewerZone)}`,
    dates.some(({ eventDayNote }) => eventDayNote) &&
      `${getZoneCity(display.eventZone)} day in brackets`,
  ]);

  return (
    <Card gap="tiny" style={styles.card}>
      <Row wrap style={styles.heading}>
        <GridText variant="subheading" role="heading">
          {months.join(' – ')}
        </GridText>
        <GridText variant="detail" color="textMuted">
          {caption}
        </GridText>
      </Row>
      <ResultsGrid
        data={data}
        width={width - 2 * CARD_PADDING}
        onSelectDate={(date) => setSheet({ date, isOpen: true })}
      />
      {sheetDate && (
        <DateAnswersSheet
          date={sheetDate}
          responses={results.responses}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: CARD_PADDING },
  heading: { justifyContent: 'space-between', rowGap: 0 },
});
