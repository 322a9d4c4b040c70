import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { RefreshControl } from 'react-native';
import { Chip } from '../../components/Chip';
import { CitySheet } from '../../components/form/CitySheet';
import { IconButton } from '../../components/IconButton';
import { SnapshotAge } from '../../components/liveInfo/SnapshotAge';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useStores } from '../../hooks/useStores';
import { useWrite } from '../../hooks/useWrite';
import { AirQualityCard } from './AirQualityCard';
import { CityTips } from './CityTips';
import { ExchangeSection } from './ExchangeSection';
import { WeatherCard } from './WeatherCard';

export const LiveInfoScreen = observer(function LiveInfoScreen() {
  const { contentStore, liveInfoStore, tripStore } = useStores();
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  // Automatic refreshes do not show the pull indicator, which would move the converter under the user's finger.
  const [isPulling, setIsPulling] = useState(false);
  const selectCity = useWrite((cityId: string) => tripStore.updateTrip({ cityId }));
  const { cityId } = tripStore.trip;
  const cityName = contentStore.getCityName(cityId);
  const { snapshot, displayedSnapshot, status } = liveInfoStore;
  const hasBackend = status !== 'unavailable';
  useEffect(() => void liveInfoStore.refreshIfDue(), [liveInfoStore]);

  function refreshSnapshot() {
    setIsPulling(true);
    void liveInfoStore.refreshSnapshot().then(() => setIsPulling(false));
  }

  return (
    <Screen
      topBar={
        <>
          <TopBar
            title={
              <Chip
                role="button"

                label={cityName}
                isSelected={false}
                onPress={() => setIsChoosingCity(true)}
              />
            }
            actions={hasBackend && <IconButton icon={RefreshCw} label="Refresh" onPress={refreshSnapshot} />}
          />
          {isChoosingCity && (
            <CitySheet selectedId={cityId} onSelect={selectCity} onClose={() => setIsChoosingCity(false)} />
          )}
        </>
      }
      refreshControl={hasBackend ? <RefreshControl refreshing={isPulling} onRefresh={refreshSnapshot} /> : undefined}
    >
      {displayedSnapshot && <SnapshotAge snapshot={displayedSnapshot} />}
      <ExchangeSection />
      {snapshot && (
        <>
          <WeatherCard info={snapshot.info} />
          <AirQualityCard aqi={snapshot.info.aqi} />
          <Text variant="caption" color="textSecondary" align="center">
            Weather and air data by Open-Meteo.com
          </Text>
        </>
      )}
      {!snapshot && hasBackend && (
        <Notice
          icon={CloudOff}
          tone="neutral"
          message={
            status === 'refreshing'
              ? 'Loading the weather…'
              : `No weather for ${cityName} yet. Pull down to refresh when you are connected.`
          }
        />
      )}
      <CityTips cityId={cityId} />
    </Screen>
  );
});
