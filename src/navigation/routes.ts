import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Scan: undefined;
  /** `compareScanId` starts the choice of two scans with that one chosen. */
  History: { compareScanId?: string } | undefined;
  Profiles: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Shows the current scan draft; `scanId` starts a draft from that saved scan instead. */
  Review: { scanId: string; startsWithAddPhoto?: boolean } | undefined;
  AddPhoto: undefined;
  Result: { scanId: string };
  Comparison: { scanIds: [string, string] };
  /** Without parameters it creates a profile. */
  ProfileEditor: { profileId: string; focusesWeight?: boolean } | undefined;
  Dictionary: undefined;
  Premium: undefined;
  Settings: undefined;
  Privacy: undefined;
  Terms: undefined;
  Sources: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;
