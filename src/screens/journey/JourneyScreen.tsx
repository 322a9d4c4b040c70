import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenTitle } from '../../components/ScreenTitle';
import { VirtualRowGroup } from '../../components/VirtualRowGroup';
import type { CheckIn } from '../../domain/journey/checkIn';
import { useStores } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/spacing';
import type { TabScreenProps } from '../routes';
import { BadgesButton } from './BadgesButton';
import { CheckInRow } from './checkIns/CheckInRow';
import { CityVisitsSheet } from './checkIns/CityVisitsSheet';
import { JourneySummary } from './JourneySummary';
import { JourneyMap } from './map/JourneyMap';

const TITLE_HEIGHT = 64;
const PANEL_OVERLAP = radii.sheet;

export const JourneyScreen = observer(function JourneyScreen({ navigation }: TabScreenProps<'Journey'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { checkInStore, contentStore } = useStores();
  const [openCityId, setOpenCityId] = useState<string | null>(null);
  const { checkIns } = checkInStore;
  const { citiesById } = contentStore;
  const route = useMemo(
    () => checkIns.flatMap(checkIn => citiesById.get(checkIn.cityId) ?? []),
    [checkIns, citiesById],
  );
  const mapPadding = useMemo(() => ({ top: insets.top + TITLE_HEIGHT, bottom: PANEL_OVERLAP }), [insets.top]);

  const openCheckIn = useCallback(
    (checkIn: CheckIn) => {
      setOpenCityId(null);
      navigation.navigate('CheckInDetail', { checkInId: checkIn.id });
    },
    [navigation],
  );

  const openCity = useCallback(
    (cityId: string) => {
      const [firstCheckIn, ...laterCheckIns] = checkInStore.listCityCheckIns(cityId);
      if (firstCheckIn && laterCheckIns.length === 0) {
        openCheckIn(firstCheckIn);
      } else {
        setOpenCityId(cityId);
      }
    },
    [checkInStore, openCheckIn],
  );

  return (
    <View style={[styles.screen, { marginLeft: insets.left, marginRight: insets.right }]}>
      {/* If the map fails to render, the list takes its area. */}
      <ErrorBoundary fallback={<View style={{ height: mapPadding.top + PANEL_OVERLAP }} />}>
        <View style={styles.map}>
          <JourneyMap
            route={route}
            referenceCities={contentStore.guide.cities}
            padding={mapPadding}
            onPressCity={openCity}
          />
        </View>
      </ErrorBoundary>
      <View style={[styles.title, { top: insets.top + spacing.md }]}>
        <ScreenTitle title="Journey" accessory={<BadgesButton />} />
      </View>
      <View style={[styles.panel, checkIns.length > 0 ? styles.listPanel : styles.emptyPanel]}>
        {checkIns.length > 0 ? (
          <VirtualRowGroup
            items={[...checkIns].reverse()}
            getKey={checkIn => checkIn.id}
            renderRow={checkIn => <CheckInRow checkIn={checkIn} onOpen={openCheckIn} />}
            header={<JourneySummary route={route} />}
          />
        ) : (
          <JourneySummary route={route} />
        )}
      </View>
      {openCityId !== null && (
        <CityVisitsSheet cityId={openCityId} onOpen={openCheckIn} onClose={() => setOpenCityId(null)} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { flex: 3 },
  title: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  panel: {
    marginTop: -PANEL_OVERLAP,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
  },
  listPanel: { flex: 2 },
  emptyPanel: { padding: spacing.lg },
}));
