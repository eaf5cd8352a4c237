import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { fonts, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { VoteState } from '@/store/slices/pendingVotesSlice';
import { formatCount } from '@/utils/text';

interface VoteRowProps extends VoteState {
  label: string;
  responseCount: number;
  disabled: boolean;
  /** Without it, the row shows only the count. */
  onToggle?(): void;
}

export function VoteRow({
  label,
  hasVoted,
  voteCount,
  responseCount,
  disabled,
  onToggle,
}: VoteRowProps): ReactNode {
  const { colors } = useTheme();
  const percentage = (100 * voteCount) / Math.max(responseCount, voteCount, 1);
  const barStyle = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%`) }));
  const votes = formatCount(voteCount, 'vote');
  const color = hasVoted ? 'onPrimary' : 'text';
  const barColor = hasVoted ? colors.primary : colors.voteBar;
  const rowProps = {
    'aria-label': `${label}, ${votes}`,
    style: [styles.row, { backgroundColor: hasVoted ? colors.primaryTrack : colors.field }],
  };

  const content = (
    <>
      <Animated.View style={[styles.bar, { backgroundColor: barColor }, barStyle]} />
      <Row style={styles.content}>
        {onToggle && (
          <Icon name={hasVoted ? 'checkbox' : 'square-outline'} size={22} color={color} />
        )}
        <Column fill>
          <Text color={color} style={styles.label}>
            {label}
          </Text>
        </Column>
        <Text variant="label" color={color}>
          {votes}
        </Text>
      </Row>
    </>
  );

  return onToggle ? (
    <Touchable
      role="checkbox"
      aria-checked={hasVoted}
      disabled={disabled}
      onPress={onToggle}
      {...rowProps}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" {...rowProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, borderRadius: radii.field, overflow: 'hidden' },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  content: { gap: 10, minHeight: 56, paddingHorizontal: 14, paddingVertical: spacing.small },
  label: { fontFamily: fonts.semibold },
});
