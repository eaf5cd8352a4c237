import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { CONTROL_FONT_SCALE, Text } from './Text';

export interface SheetControls {
  isOpen: boolean;
  onClose(): void;
}

interface SheetProps extends SheetControls, PropsWithChildren {
  title: string;
  subtitle?: string;
  /** For a searchable list, whose height must not follow its results. */
  isFullHeight?: boolean;
}

// The handle, and a strip of the screen behind the sheet.
const TOP_CLEARANCE = 48;

/** A bottom sheet as tall as its content. A scroll view among its children shrinks to fit. */
export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  isFullHeight = false,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - insets.top - TOP_CLEARANCE;
  const paddingBottom = Math.max(insets.bottom, spacing.large);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  // The Modal confines screen readers to the sheet and takes Android's Back before the navigator.
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <BottomSheet
          // By default the sheet is one accessibility element, which hides its content.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={false}
          backdropComponent={Backdrop}
          // Screen readers announce the default background and handle as sliders.
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetView>
            <Column
              gap="medium"
              style={[
                styles.content,
                { maxHeight, paddingBottom },
                isFullHeight && { height: maxHeight },
              ]}
            >
              <Column gap="tiny">
                <Row>
                  <Column fill>
                    <Text variant="title" role="heading">
                      {title}
                    </Text>
                  </Column>
                  <IconButton
                    icon="close"
                    label="Close sheet"
                    style={styles.closeButton}
                    onPress={onClose}
                  />
                </Row>
                {subtitle && (
                  <Text
                    variant="detail"
                    color="textMuted"
                    maxFontSizeMultiplier={CONTROL_FONT_SCALE}
                  >
                    {subtitle}
                  </Text>
                )}
              </Column>
              {children}
            </Column>
          </BottomSheetView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.backdrop }]}
      {...props}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function Handle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.track }]} />;
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.card },
  // The button has the sheet's colour, so its icon, not its touch target, aligns with the content.
  closeButton: { margin: -10 },
  handle: { alignSelf: 'center', width: 38, height: 4, margin: 10, borderRadius: radii.full },
  content: { paddingHorizontal: spacing.gutter },
});
