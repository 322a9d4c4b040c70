import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { describeAirQuality } from '../../domain/liveInfo/describeAirQuality';
import { AIR_QUALITY_COLORS } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/spacing';

export function AirQualityCard({ aqi }: { aqi: number | null }) {
  return (
    <Card style={{ gap: 0 }}>
      <Text variant="overline" color="textSecondary">
        Air quality · US AQI
      </Text>
      {aqi === null ? (
        <Text color="textSecondary">No reading for this city right now.</Text>
      ) : (
        <AirQualityReading aqi={aqi} />
      )}
    </Card>
  );
}

function AirQualityReading({ aqi }: { aqi: number }) {
  const styles = useStyles();
  const { name, advice, scaleFraction } = describeAirQuality(aqi);
  return (
    <Column gap="md">
      <Row align="baseline" canWrap>
        <Text variant="figure">{aqi}</Text>
        <Text variant="rowTitle" style={styles.name}>
          {name}
        </Text>
      </Row>
      <Row aria-hidden gap="xs">
        {AIR_QUALITY_COLORS.map(color => (
          <View key={color} style={[styles.band, { backgroundColor: color }]} />
        ))}
        <View style={[styles.marker, { left: `${scaleFraction * 100}%` }]} />
      </Row>
      <Text color="textSecondary">{advice}</Text>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  name: { flexShrink: 1 },
  band: { flex: 1, height: 8, borderRadius: radii.pill },
  marker: {
    position: 'absolute',
    width: 18,
    height: 18,
    marginLeft: -9,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
}));
