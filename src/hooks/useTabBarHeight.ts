import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

/** The distance from the bottom of the window to the top of the floating tab bar. */
export function useTabBarHeight(): number {
  return sizes.tabBar + Math.max(useSafeAreaInsets().bottom, spacing.large);
}
