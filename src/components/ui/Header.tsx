import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import type { ButtonVariant } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { COMPACT_FONT_SCALE, Text, type TextProps } from './Text';

interface HeaderStyle {
  title: Pick<TextProps, 'variant' | 'color' | 'align'>;
  backButton?: { icon: IconName; label: string; variant: ButtonVariant };
}

const HEADER_STYLES: Record<'tab' | 'stack' | 'form' | 'ticket', HeaderStyle> = {
  tab: { title: { variant: 'display' } },
  stack: {
    title: { variant: 'subheading', align: 'center' },
    backButton: { icon: 'chevron-back', label: 'Back', variant: 'surface' },
  },
  form: {
    title: { variant: 'subheading', align: 'center' },
    backButton: { icon: 'close', label: 'Close', variant: 'field' },
  },
  ticket: {
    title: { variant: 'title', color: 'onCover' },
    backButton: { icon: 'chevron-back', label: 'Back', variant: 'translucent' },
  },
};

interface HeaderProps extends PropsWithChildren {
  title?: string;
  variant?: keyof typeof HEADER_STYLES;
}

/** Its child is an action, shown at the trailing edge. */
export function Header({ title, variant = 'stack', children }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  const headerStyle = HEADER_STYLES[variant];

  return (
    <Row gap="medium" style={styles.header}>
      {headerStyle.backButton && (
        <IconButton {...headerStyle.backButton} onPress={() => navigation.goBack()} />
      )}
      <View style={styles.title}>
        {title && (
          <Text
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            {...headerStyle.title}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={headerStyle.title.align === 'center' && styles.action}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.gutter },
  title: { flex: 1 },
  // As wide as the back button, so that the title stays centred.
  action: { minWidth: sizes.compact },
});
