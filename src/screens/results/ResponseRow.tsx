import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ANSWER_STYLES } from '@/constants/answers';
import { radii, sizes } from '@/constants/theme';
import { useSnackbar } from '@/context/SnackbarContext';
import { useTheme } from '@/context/ThemeContext';
import type { ResultsRow } from '@/services/api/generated';
import type { PollDate } from '@/utils/pollDates';

import { CELL_GAP, type GridLayout, ROW_HEIGHT } from './gridLayout';
import { GridRow } from './GridRow';
import { GridText } from './GridText';

interface ResponseRowProps {
  layout: GridLayout;
  dates: PollDate[];
  response: ResultsRow;
  isOwnResponse: boolean;
}

export const ResponseRow = memo(function ResponseRow({
  layout,
  dates,
  response: { name, displayName, answers },
  isOwnResponse,
}: ResponseRowProps): ReactNode {
  const { colors } = useTheme();
  const showSnackbar = useSnackbar();
  const fullName = isOwnResponse ? `${displayName} (you)` : displayName;
  // The suffix is its own text, so that truncating a long name leaves "(2)" visible.
  const suffix = isOwnResponse ? '' : displayName.slice(name.length);

  const header = (
    <Touchable
      aria-label={fullName}
      hitSlop={(sizes.compact - ROW_HEIGHT) / 2}
      style={styles.name}
      onPress={() => showSnackbar({ message: fullName })}
    >
      <Avatar name={displayName} size={26} />
      <GridText variant="label" numberOfLines={1} style={styles.nameText}>
        {isOwnResponse ? 'You' : name}
      </GridText>
      {suffix !== '' && (
        <GridText variant="label" style={styles.suffix}>
          {suffix}
        </GridText>
      )}
    </Touchable>
  );

  return (
    <GridRow layout={layout} header={header}>
      {dates.map(({ date, labels }) => {
        const { label, icon, color, backgroundColor } = ANSWER_STYLES[answers[date] ?? 'none'];
        return (
          <View
            key={date}
            accessible
            role="cell"
            aria-label={`${displayName}, ${labels.day}: ${label}`}
            style={[styles.cell, { backgroundColor: colors[backgroundColor] }]}
          >
            <Icon name={icon} size={18} color={color} />
          </View>
        );
      })}
    </GridRow>
  );
});

const styles = StyleSheet.create({
  name: { flexDirection: 'row', alignItems: 'center', height: ROW_HEIGHT },
  nameText: { flexShrink: 1, marginLeft: 7 },
  suffix: { flexShrink: 0 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: ROW_HEIGHT - CELL_GAP,
    borderRadius: radii.cell,
  },
});
