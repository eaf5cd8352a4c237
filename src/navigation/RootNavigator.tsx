import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';

import type { StackParamList, TabParamList } from '@/constants/routes';
import { useTheme } from '@/context/ThemeContext';
import { useDeviceSync } from '@/hooks/useDeviceSync';
import { AttendanceScreen } from '@/screens/attendance/AttendanceScreen';
import { BookingScreen } from '@/screens/booking/BookingScreen';
import { EventScreen } from '@/screens/event/EventScreen';
import { CreateEventScreen } from '@/screens/eventForm/CreateEventScreen';
import { EditEventScreen } from '@/screens/eventForm/EditEventScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { ImportIdentityScreen } from '@/screens/links/ImportIdentityScreen';
import { NotFoundScreen } from '@/screens/links/NotFoundScreen';
import { PasteLinkScreen } from '@/screens/links/PasteLinkScreen';
import { PrivateLinkScreen } from '@/screens/links/PrivateLinkScreen';
import { MenuScreen } from '@/screens/menu/MenuScreen';
import { RespondScreen } from '@/screens/respond/RespondScreen';
import { ResultsScreen } from '@/screens/results/ResultsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ShareScreen } from '@/screens/share/ShareScreen';

import { IncomingLinkListener } from './IncomingLinkListener';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackParamList>();
const Tabs = createBottomTabNavigator<TabParamList>();

// Not a modal presentation: on iOS that would be drawn above the app's dialogs.
const FORM_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function RootNavigator(): ReactNode {
  const { isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  useDeviceSync();

  return (
    <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CreateEvent" component={CreateEventScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="EditEvent" component={EditEventScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Respond" component={RespondScreen} />
        <Stack.Screen name="Event" component={EventScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Menu" component={MenuScreen} />
        <Stack.Screen name="Attendance" component={AttendanceScreen} />
        <Stack.Screen name="Booking" component={BookingScreen} />
        <Stack.Screen name="PrivateLink" component={PrivateLinkScreen} />
        <Stack.Screen name="ImportIdentity" component={ImportIdentityScreen} />
        <Stack.Screen name="PasteLink" component={PasteLinkScreen} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
      {isReady && <IncomingLinkListener />}
    </NavigationContainer>
  );
}

function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
