import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CardContent } from '../domain/cards/cardContent';
import type { ChecklistItem } from '../domain/checklist/checklist';
import type { ContactKind } from '../domain/emergency/emergencyContact';
import type { CheckIn } from '../domain/journey/checkIn';
import type { MenuItem } from '../domain/menu/menuItem';
import type { PhotoFailure } from '../domain/menuScan/menuScan';

/** A card with an `id` is a phrase or one of the user's own, and can be edited. */
export type DeckCard = CardContent & { id?: string };

export interface CardDeck {
  cards: readonly DeckCard[];
  initialIndex?: number;
  /** The cards are questions for one person, who is led from each to the next. All answers stay in view. */
  isQuestionnaire?: boolean;
}

export type TabParamList = {
  Home: undefined;
  Cards: { section: 'phrases' | 'addresses' } | undefined;
  Journey: undefined;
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
  Dictionary: undefined;
  PasteMenu: { text?: string };
  Order: undefined;

  ShowCard: CardDeck;
  DriverMode: CardDeck;
  AllergyCard: undefined;
  /** `cardId` names an own card to edit, or a built-in phrase to copy. */
  EditCard: { cardId?: string };
  AddressDetail: { addressId: string };
  EditAddress: { addressId?: string; isImporting?: boolean };
  Destinations: undefined;

  EmergencyPhrases: undefined;
  EditContact: { kind: ContactKind; contactId?: string };
  MedicalCard: undefined;
  EditMedicalProfile: undefined;
  LostPassport: undefined;

  LiveInfo: undefined;
  EditOwnRate: { currencyCode: string };

  EditCheckIn: { checkInId?: string };
  CheckInDetail: { checkInId: string };
  CheckInPhotos: { checkIn: CheckIn; initialIndex: number };
  Badges: undefined;

  Offers: undefined;
  Settings: undefined;
  EditTrip: undefined;
  EditAllergens: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;
export type StackNavigation = NativeStackNavigationProp<RootStackParamList>;

declare global {
  // React Navigation types `useNavigation` through this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
