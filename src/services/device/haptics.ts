import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export interface HapticsAdapter {
  playSelection(): void;
  playSuccess(): void;
}

const iosHaptics: HapticsAdapter = {
  playSelection: () => void Haptics.selectionAsync(),
  playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

// The calls above would run Android's vibrator even with touch feedback turned off. These two types
// exist on every Android version, and `Confirm` rejects before Android 11.
const androidHaptics: HapticsAdapter = {
  playSelection: () => void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
  playSuccess: () => void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key),
};

export const haptics: HapticsAdapter = Platform.OS === 'android' ? androidHaptics : iosHaptics;
