import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ChecklistItem } from '../domain/checklist/checklist';
import type { MenuItem } from '../domain/menu/menuItem';
import type { PhotoFailure } from '../domain/menuScan/menuScan';

export type TabParamList = {
  Home: undefined;
  Emergency: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Onboarding: undefined;
  EmergencyNumbers: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Checklist: undefined;
  ChecklistItem: { item: ChecklistItem };

  /** With `scanId`, photos are added to that scan. */
  Scan: { mode: 'menu' | 'qr'; scanId?: string };
  ScanHistory: undefined;
  /** `failures` is set when the scan has just been made: the photos that did not become pages. */
  MenuResult: { scanId: string; failures?: PhotoFailure[] };
  MenuPhoto: { scanId: string; pageIndex: number };
  DishDetail: { item: MenuItem };

  Offers: undefined;
  Settings: undefined;
  EditTrip: undefined;
  EditAllergens: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
export type StackNavigation = NativeStackNavigationProp<RootStackParamList>;

declare global {
  // React Navigation types `useNavigation` through this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
