import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Cover } from '@/components/Cover';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { sizes } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { EventDetails } from '@/services/api/generated';

// The part of the cover that shows between the header and the content.
const COVER_SHARE_OF_WINDOW = 0.1;
// The part of the cover that is behind the top of the content.
const CONTENT_OVERLAP = 92;

interface CoverScreenProps extends PropsWithChildren {
  event: EventDetails;
  headerAction: ReactNode;
  footer: ReactNode;
}

/** A screen under a full-width cover. Its header turns solid when the content scrolls behind it. */
export function CoverScreen({
  event,
  headerAction,
  footer,
  children,
}: CoverScreenProps): ReactNode {
  const { colors } = useTheme();
  const { top: topInset } = useSafeAreaInsets();
  const exposedHeight = useWindowDimensions().height * COVER_SHARE_OF_WINDOW;
  const contentTop = topInset + sizes.header + exposedHeight;
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const headerBackgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHeaderSolid ? 1 : 0, { duration: 150 }),
  }));

  return (
    <Screen hasLightStatusBar={!isHeaderSolid} footer={footer}>
      <View style={[StyleSheet.absoluteFill, { top: -topInset }]}>
        <View style={[styles.top, styles.header, { paddingTop: topInset }]}>
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: colors.background },
              headerBackgroundStyle,
            ]}
          />
          <Header title={isHeaderSolid ? event.title : undefined}>{headerAction}</Header>
        </View>
        <ScreenScrollView
          contentContainerStyle={{ paddingTop: contentTop }}
          onScroll={({ nativeEvent }) =>
            setIsHeaderSolid(nativeEvent.contentOffset.y > exposedHeight)
          }
        >
          <View style={[styles.top, { height: contentTop + CONTENT_OVERLAP }]}>
            <Cover coverId={event.coverId} style={StyleSheet.absoluteFill} />
            <LinearGradient
              colors={[colors.coverScrim, colors.coverScrimClear]}
              style={styles.scrim}
            />
          </View>
          {children}
        </ScreenScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: 0, left: 0, right: 0 },
  header: { zIndex: 1 },
  scrim: { height: 100 },
});
