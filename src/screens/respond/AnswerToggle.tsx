import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ANSWER_STYLES, ANSWERS } from '@/constants/answers';
import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { Answer } from '@/services/api/generated';

interface AnswerToggleProps {
  dateLabel: string;
  value: Answer | null | undefined;
  disabled: boolean;
  /** Tapping the selected answer clears it. */
  onChange(answer: Answer | null): void;
}

export function AnswerToggle({
  dateLabel,
  value,
  disabled,
  onChange,
}: AnswerToggleProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={dateLabel}
      style={[styles.toggle, { backgroundColor: colors.field }]}
    >
      {ANSWERS.map((answer) => {
        const { label, icon, color, backgroundColor } = ANSWER_STYLES[answer];
        const isSelected = answer === value;
        const textColor = isSelected ? color : 'textMuted';
        return (
          <Touchable
            key={answer}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            // VoiceOver does not read the name of the group.
            accessibilityHint={dateLabel}
            disabled={disabled}
            style={[
              styles.option,
              disabled && !isSelected && styles.disabled,
              {
                backgroundColor: colors[isSelected ? backgroundColor : 'field'],
                borderColor: colors[isSelected ? color : 'field'],
              },
            ]}
            onPress={() => onChange(isSelected ? null : answer)}
          >
            <Icon name={icon} size={18} color={textColor} />
            <Text variant="tiny" color={textColor} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', width: '57%', padding: 2, borderRadius: radii.full },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.compact,
    borderWidth: 1.5,
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.45 },
});
