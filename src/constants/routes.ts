import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EventLink } from '@/utils/eventLinks';

export type TabParamList = {
  Home: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `templateSlug` names an earlier event whose details are copied. */
  CreateEvent: { templateSlug: string } | undefined;
  /** With `shouldUnconfirm`, saving also returns the event to open. */
  EditEvent: { slug: string; shouldUnconfirm?: boolean };
  Share: { slug: string };
  Respond: { slug: string };
  Event: { slug: string };
  Results: { slug: string };
  Menu: { slug: string };
  Attendance: { slug: string };
  Booking: { slug: string };
  PrivateLink: { slug: string };
  ImportIdentity: EventLink;
  PasteLink: undefined;
  NotFound: undefined;
};

export type RouteProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
