import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { MISSING_RATE_TITLES } from '../../components/liveInfo/missingRateTitles';
import { SnapshotAge } from '../../components/liveInfo/SnapshotAge';
import { WEATHER_ICONS } from '../../components/liveInfo/weatherIcons';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeAirQuality } from '../../domain/liveInfo/describeAirQuality';
import { formatShortRate } from '../../domain/money/exchangeRate';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useStores } from '../../hooks/useStores';
import { AIR_QUALITY_COLORS } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';

export const LiveInfoStrip = observer(function LiveInfoStrip() {
  const navigation = useNavigation();
  const { contentStore, liveInfoStore, tripStore } = useStores();
  const { snapshot, displayedSnapshot, preferredRate: rate } = liveInfoStore;
  const info = snapshot?.info;
  const openLiveInfo = () => navigation.navigate('LiveInfo');
  if (!rate) {
    return (
      <Card isPadded={false}>
        <ListRow
          leading={<IconTile icon={CloudOff} tone="neutral" />}
          title={MISSING_RATE_TITLES[liveInfoStore.status]}
          subtitle="You can type your own rate."
          onPress={openLiveInfo}
        />
      </Card>
    );
  }
  return (
    <Card isPadded={false}>
      <Touchable accessibilityHint="Opens live info" onPress={openLiveInfo} style={styles.strip}>
        <Row canWrap>
          <Figure
            label={`1 ${rate.currencyCode}${rate.source === 'own' ? ', your rate' : ''}`}
            value={formatShortRate(rate)}
          />
          {info && (
            <Figure
              hasDivider
              label={contentStore.getCityName(tripStore.trip.cityId)}
              value={`${Math.round(info.tempC)}°`}
              leading={<Icon icon={WEATHER_ICONS[info.code]} size={18} />}
            />
          )}
          {typeof info?.aqi === 'number' && <AirQualityFigure aqi={info.aqi} />}
        </Row>
        {displayedSnapshot && liveInfoStore.isStale && <SnapshotAge snapshot={displayedSnapshot} />}
      </Touchable>
    </Card>
  );
});

function AirQualityFigure({ aqi }: { aqi: number }) {
  const { levelIndex, shortName } = describeAirQuality(aqi);
  const dot = <View style={[styles.dot, { backgroundColor: AIR_QUALITY_COLORS[levelIndex] }]} />;
  return <Figure hasDivider label="Air quality" value={String(aqi)} leading={dot} remark={shortName} />;
}

interface FigureProps {
  label: string;
  value: string;
  leading?: ReactNode;
  remark?: string;
  hasDivider?: boolean;
}

function Figure({ label, value, leading, remark, hasDivider }: FigureProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <View
      style={[
        styles.figure,
        hasDivider && !isLargeText && !isNarrowWindow && styles.dividedFigure,
        { borderColor: colors.border },
      ]}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Row gap="xs">
        {leading}
        <Text variant="rowTitle">{value}</Text>
        <Text variant="caption" color="textSecondary">
          {remark}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  figure: { flexGrow: 1 },
  dividedFigure: { paddingLeft: spacing.md, borderLeftWidth: 1 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
