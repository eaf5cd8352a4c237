import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { formatDayAndTime, formatTally, type PollDate } from '@/utils/pollDates';
import { joinParts } from '@/utils/text';

import { TallyBar } from './TallyBar';

interface RankedDateOptionProps {
  date: PollDate;
  responseCount: number;
  isSelected: boolean;
  onSelect(): void;
}

export function RankedDateOption({
  date,
  responseCount,
  isSelected,
  onSelect,
}: RankedDateOptionProps): ReactNode {
  const { colors } = useTheme();
  const title = formatDayAndTime(date.labels);
  const score = `Score ${date.score}`;
  const caption = joinParts([date.isPast && 'Passed', formatTally(date), date.eventDayNote]);
  const textColor = isSelected ? 'onPrimary' : 'text';
  const starColor = isSelected ? 'star' : 'maybe';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinParts([title, date.isRecommended && 'Recommended', score, caption], ', ')}
      style={[styles.option, { backgroundColor: isSelected ? colors.primary : colors.field }]}
      onPress={onSelect}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={textColor}
      />
      <Column fill gap="tiny">
        <Row gap="tiny">
          <Column fill>
            <Text variant="bodyStrong" color={textColor}>
              {title}
            </Text>
          </Column>
          {date.isRecommended && <Icon name="star" size={13} color={starColor} />}
          <Text variant="captionStrong" color={date.isRecommended ? starColor : textColor}>
            {score}
          </Text>
        </Row>
        <TallyBar tally={date} responseCount={responseCount} />
        <Text variant="caption" color={textColor}>
          {caption}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
});
