import type { ComponentPropsWithRef, ReactNode } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { typography } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { FIELD_CONTROL_STYLE } from './Field';
import { MAX_FONT_SCALE } from './Text';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

/** A themed input without a frame. The component around it shows the focus. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        { color: props.readOnly ? colors.textMuted : colors.text },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...FIELD_CONTROL_STYLE,
    // A line height would move single-line text off centre on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
