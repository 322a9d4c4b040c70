import Stamp from 'lucide-react-native/icons/stamp';
import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Sheet } from '../../components/Sheet';
import { VirtualRowGroup } from '../../components/VirtualRowGroup';
import { BADGES } from '../../domain/badges/badge';
import type { CheckIn } from '../../domain/journey/checkIn';
import { useStores } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/spacing';
import type { TabScreenProps } from '../routes';
import { CheckInRow } from './checkIns/CheckInRow';
import { JourneySummary } from './JourneySummary';
import { JourneyMap } from './map/JourneyMap';

const TITLE_HEIGHT = 64;
const PANEL_OVERLAP = radii.sheet;

export const JourneyScreen = observer(function JourneyScreen({ navigation }: TabScreenProps<'Journey'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { badgeStore, checkInStore, contentStore } = useStores();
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

  const rowProps = {
    getKey: (checkIn: CheckIn) => checkIn.id,
    renderRow: (checkIn: CheckIn) => <CheckInRow checkIn={checkIn} onOpen={openCheckIn} />,
  };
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
        <ScreenTitle
          title="Journey"
          accessory={
            <Button
              label={`${badgeStore.unlockedCount} of ${BADGES.length} badges`}
              icon={Stamp}
              tone="surface"
              isCompact
              onPress={() => navigation.navigate('Badges')}
            />
          }
        />
      </View>
      <View style={[styles.panel, checkIns.length > 0 ? styles.listPanel : styles.emptyPanel]}>
        {checkIns.length > 0 ? (
          <VirtualRowGroup {...rowProps} items={[...checkIns].reverse()} header={<JourneySummary route={route} />} />
        ) : (
          <JourneySummary route={route} />
        )}
      </View>
      {openCityId !== null && (
        <Sheet title={contentStore.getCityName(openCityId)} onClose={() => setOpenCityId(null)} isFullHeight>
          <VirtualRowGroup {...rowProps} items={checkInStore.listCityCheckIns(openCityId).reverse()} />
        </Sheet>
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
