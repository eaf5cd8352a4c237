import * as Haptics from 'expo-haptics';

export interface HapticsAdapter {
  playSelection(): void;
  playSuccess(): void;
}

export const haptics: HapticsAdapter = {
  playSelection: () => void Haptics.selectionAsync(),
  playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
