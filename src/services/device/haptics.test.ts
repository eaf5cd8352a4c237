import { Platform } from 'react-native';

import { haptics } from './haptics';

const mockPlayFeedback = jest.fn();

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: (type: string) => mockPlayFeedback(`notification ${type}`),
  performAndroidHapticsAsync: (type: string) => mockPlayFeedback(`view ${type}`),
  selectionAsync: () => mockPlayFeedback('selection'),
}));

it('plays the platform’s feedback for a selection', () => {
  haptics.playSelection();

  expect(mockPlayFeedback).toHaveBeenLastCalledWith(
    Platform.select({ ios: 'selection', android: 'view clock-tick' }),
  );
});

it('plays the platform’s feedback for a success', () => {
  haptics.playSuccess();

  expect(mockPlayFeedback).toHaveBeenLastCalledWith(
    Platform.select({ ios: 'notification success', android: 'view virtual-key' }),
  );
});
