import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import { useStores } from '../hooks/useStores';
import { BadgesScreen } from '../screens/badges/BadgesScreen';
import { AddressDetailScreen } from '../screens/cards/addresses/AddressDetailScreen';
import { DestinationsScreen } from '../screens/cards/addresses/DestinationsScreen';
import { EditAddressScreen } from '../screens/cards/addresses/EditAddressScreen';
import { EditCardScreen } from '../screens/cards/phrases/EditCardScreen';
import { ChecklistItemScreen } from '../screens/checklist/ChecklistItemScreen';
import { ChecklistScreen } from '../screens/checklist/ChecklistScreen';
import { EditContactScreen } from '../screens/emergency/EditContactScreen';
import { EditMedicalProfileScreen } from '../screens/emergency/EditMedicalProfileScreen';
import { EmergencyNumbersScreen } from '../screens/emergency/EmergencyNumbersScreen';
import { EmergencyPhrasesScreen } from '../screens/emergency/EmergencyPhrasesScreen';
import { LostPassportScreen } from '../screens/emergency/LostPassportScreen';
import { CheckInDetailScreen } from '../screens/journey/checkIns/CheckInDetailScreen';
import { CheckInPhotosScreen } from '../screens/journey/checkIns/CheckInPhotosScreen';
import { EditCheckInScreen } from '../screens/journey/checkIns/EditCheckInScreen';
import { EditOwnRateScreen } from '../screens/liveInfo/EditOwnRateScreen';
import { LiveInfoScreen } from '../screens/liveInfo/LiveInfoScreen';
import { DictionaryScreen } from '../screens/menu/dictionary/DictionaryScreen';
import { PasteMenuScreen } from '../screens/menu/dictionary/PasteMenuScreen';
import { DishDetailScreen } from '../screens/menu/DishDetailScreen';
import { MenuPhotoScreen } from '../screens/menu/MenuPhotoScreen';
import { MenuResultScreen } from '../screens/menu/MenuResultScreen';
import { OrderScreen } from '../screens/menu/order/OrderScreen';
import { ScanHistoryScreen } from '../screens/menu/ScanHistoryScreen';
import { OffersScreen } from '../screens/offers/OffersScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import type { RootStackParamList } from '../screens/routes';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { EditAllergensScreen } from '../screens/settings/EditAllergensScreen';
import { EditTripScreen } from '../screens/settings/EditTripScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { AllergyCardScreen } from '../screens/showCard/AllergyCardScreen';
import { DriverModeScreen } from '../screens/showCard/DriverModeScreen';
import { MedicalCardScreen } from '../screens/showCard/MedicalCardScreen';
import { ShowCardScreen } from '../screens/showCard/ShowCardScreen';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();
const OVERLAY_OPTIONS = { animation: 'fade_from_bottom' } as const;
// On these screens a horizontal swipe changes the photo or card, so it must not also go back.
const PHOTO_OPTIONS = { ...OVERLAY_OPTIONS, gestureEnabled: false };
const DRIVER_MODE_OPTIONS = { orientation: 'landscape', animation: 'fade', gestureEnabled: false } as const;

export const RootNavigator = observer(function RootNavigator() {
  const { tripStore } = useStores();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, orientation: 'portrait_up' }}
      screenLayout={({ children, navigation }) => (
        <RenderErrorBoundary onGoBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
          {children}
        </RenderErrorBoundary>
      )}
    >
      {tripStore.isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Checklist" component={ChecklistScreen} />
          <Stack.Screen name="ChecklistItem" component={ChecklistItemScreen} />
          <Stack.Screen name="Scan" component={ScanScreen} options={OVERLAY_OPTIONS} />
          <Stack.Screen name="ScanHistory" component={ScanHistoryScreen} />
          <Stack.Screen name="MenuResult" component={MenuResultScreen} />
          <Stack.Screen name="MenuPhoto" component={MenuPhotoScreen} options={PHOTO_OPTIONS} />
          <Stack.Screen name="DishDetail" component={DishDetailScreen} />
          <Stack.Screen name="AllergyCard" component={AllergyCardScreen} />
          <Stack.Screen name="MedicalCard" component={MedicalCardScreen} />
          <Stack.Screen name="EditCard" component={EditCardScreen} />
          <Stack.Screen name="AddressDetail" component={AddressDetailScreen} />
          <Stack.Screen name="EditAddress" component={EditAddressScreen} />
          <Stack.Screen name="Destinations" component={DestinationsScreen} />
          <Stack.Screen name="EmergencyPhrases" component={EmergencyPhrasesScreen} />
          <Stack.Screen name="EditContact" component={EditContactScreen} />
          <Stack.Screen name="EditMedicalProfile" component={EditMedicalProfileScreen} />
          <Stack.Screen name="Dictionary" component={DictionaryScreen} />
          <Stack.Screen name="PasteMenu" component={PasteMenuScreen} />
          <Stack.Screen name="Order" component={OrderScreen} />
          <Stack.Screen name="LiveInfo" component={LiveInfoScreen} />
          <Stack.Screen name="EditOwnRate" component={EditOwnRateScreen} />
          <Stack.Screen name="EditCheckIn" component={EditCheckInScreen} />
          <Stack.Screen name="CheckInDetail" component={CheckInDetailScreen} />
          <Stack.Screen name="CheckInPhotos" component={CheckInPhotosScreen} options={PHOTO_OPTIONS} />
          <Stack.Screen name="Badges" component={BadgesScreen} />
          <Stack.Screen name="Offers" component={OffersScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="EditTrip" component={EditTripScreen} />
          <Stack.Screen name="EditAllergens" component={EditAllergensScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen name="EmergencyNumbers" component={EmergencyNumbersScreen} />
        </>
      )}
      <Stack.Screen name="LostPassport" component={LostPassportScreen} />
      <Stack.Screen name="ShowCard" component={ShowCardScreen} options={OVERLAY_OPTIONS} />
      <Stack.Screen name="DriverMode" component={DriverModeScreen} options={DRIVER_MODE_OPTIONS} />
    </Stack.Navigator>
  );
});
