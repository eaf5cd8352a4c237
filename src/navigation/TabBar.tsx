import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';

const TABS = [
  { name: 'Home', label: 'Events', icon: 'calendar' },
  { name: 'Settings', label: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { colors, isDark } = useTheme();
  const bottom = useTabBarHeight() - sizes.tabBar;

  return (
    <Row gap="medium" style={[styles.bar, { bottom }]}>
      <View style={styles.pill}>
        <BlurView tint={isDark ? 'dark' : 'light'} style={styles.blur}>
          <View
            role="tablist"
            style={[styles.tabs, { backgroundColor: colors.surfaceTranslucent }]}
          >
            {TABS.map(({ name, label, icon }) => {
              const isSelected = state.routes[state.index]?.name === name;
              const color = isSelected ? 'onPrimary' : 'text';
              return (
                <Touchable
                  key={name}
                  role="tab"
                  aria-label={label}
                  aria-selected={isSelected}
                  style={[styles.tab, isSelected && { backgroundColor: colors.primary }]}
                  onPress={() => navigation.navigate(name)}
                >
                  <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
                  <Text variant="label" color={color} maxFontSizeMultiplier={1.15}>
                    {label}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        </BlurView>
      </View>
      <IconButton
        icon="add"
        label="New event"
        variant="primary"
        size={sizes.tabBar}
        style={styles.createButton}
        onPress={() => navigation.navigate('CreateEvent')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  pill: { flex: 1, borderRadius: radii.full, boxShadow: shadows.floating },
  blur: { borderRadius: sizes.tabBar / 2, overflow: 'hidden' },
  tabs: { flexDirection: 'row', height: sizes.tabBar, padding: spacing.small },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.full,
  },
  createButton: { boxShadow: shadows.floating },
});
