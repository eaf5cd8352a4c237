import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { CoverId } from '@/services/api/generated';

import { Cover } from './Cover';
import { Card } from './ui/Card';
import { Text } from './ui/Text';

interface TicketProps extends PropsWithChildren {
  coverId: CoverId;
  title: string;
  subtitle: string;
}

const COVER_SHARE_OF_WINDOW = 0.37;

/** A large cover with a caption, above a card that holds the children. */
export function Ticket({ coverId, title, subtitle, children }: TicketProps): ReactNode {
  const { colors } = useTheme();
  const minHeight = useWindowDimensions().height * COVER_SHARE_OF_WINDOW;

  return (
    <Card style={styles.card}>
      <View style={[styles.cover, { minHeight }]}>
        <Cover coverId={coverId} style={StyleSheet.absoluteFill} />
        <LinearGradient colors={[colors.coverScrimClear, colors.coverScrim]} style={styles.scrim} />
        <LinearGradient colors={[colors.coverScrim, colors.coverScrimDark]} style={styles.caption}>
          <Text variant="display" color="onCover" role="heading">
            {title}
          </Text>
          <Text variant="label" color="onCover">
            {subtitle}
          </Text>
        </LinearGradient>
      </View>
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  cover: { justifyContent: 'flex-end', borderRadius: radii.card, overflow: 'hidden' },
  scrim: { height: 96 },
  caption: { gap: spacing.tiny, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.medium },
});
