import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ANSWER_STYLES, ANSWERS } from '@/constants/answers';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { PollDate } from '@/utils/pollDates';

import type { GridLayout } from './gridLayout';
import { GridRow } from './GridRow';
import { GridText } from './GridText';

interface TallyRowsProps {
  layout: GridLayout;
  dates: PollDate[];
}

/** The grid's footer: the count of each answer, and the score. */
export function TallyRows({ layout, dates }: TallyRowsProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.rows, { borderTopColor: colors.border }]}>
      {ANSWERS.map((answer) => (
        <GridRow
          key={answer}
          layout={layout}
          header={<GridText color="textMuted">{ANSWER_STYLES[answer].label}</GridText>}
        >
          {dates.map((date) => (
            <View
              key={date.date}
              accessible
              role="cell"
              aria-label={`${date.labels.day}: ${date[`${answer}Count`]} ${answer}`}
              style={styles.cell}
            >
              <GridText color="textMuted">{date[`${answer}Count`]}</GridText>
            </View>
          ))}
        </GridRow>
      ))}
      <GridRow layout={layout} header={<GridText variant="bodyStrong">Score</GridText>}>
        {dates.map(({ date, labels, score, isRecommended }) => (
          <View
            key={date}
            accessible
            role="cell"
            aria-label={`${labels.day}: score ${score}`}
            style={[
              styles.cell,
              styles.score,
              isRecommended && { backgroundColor: colors.primary },
            ]}
          >
            <GridText variant="bodyStrong" color={isRecommended ? 'onPrimary' : 'text'}>
              {score}
            </GridText>
          </View>
        ))}
      </GridRow>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 3, marginTop: spacing.tiny, paddingTop: spacing.small, borderTopWidth: 1 },
  cell: { flex: 1, alignItems: 'center' },
  score: { paddingVertical: 5, borderRadius: radii.cell },
});
