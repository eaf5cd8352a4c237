import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
}

/** Fills its parent with an explanation. Its children are the actions. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="section" style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.icon, { backgroundColor: colors.voteBar }]}>
          <Icon name={icon} size={40} />
        </View>
      )}
      <Column gap="small" style={styles.text}>
        <Text variant={illustration ? 'display' : 'title'} align="center" role="heading">
          {title}
        </Text>
        <Text color="textMutedOnGradient" align="center">
          {message}
        </Text>
      </Column>
      {children && <View style={styles.actions}>{children}</View>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.section,
  },
  icon: { padding: spacing.section, borderRadius: radii.full },
  text: { width: '100%', maxWidth: 280 },
  actions: { minWidth: 220 },
});
