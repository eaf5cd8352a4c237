import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { Header } from '@/components/ui/Header';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateSettings } from '@/store/slices/settingsSlice';

import { DefaultNameCard } from './DefaultNameCard';
import { ForgetDeviceRow } from './ForgetDeviceRow';
import { ReminderCard } from './ReminderCard';

export function SettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const is12HourClock = useAppSelector((state) => state.settings.is12HourClock);
  const paddingBottom = useTabBarHeight() + spacing.section;

  return (
    <Screen hasTabBar>
      <Header title="Settings" variant="tab" />
      <ScreenScrollView contentContainerStyle={{ paddingBottom }}>
        <DefaultNameCard />
        <ReminderCard />
        <ListCard>
          <ListRow icon="watch-outline" label="12-hour clock">
            <Switch
              label="12-hour clock"
              value={is12HourClock}
              onChange={(isOn) => dispatch(updateSettings({ is12HourClock: isOn }))}
            />
          </ListRow>
          <ForgetDeviceRow />
        </ListCard>
        <Text variant="caption" color="textMuted" align="center">
          Supperday {Constants.expoConfig?.version}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
