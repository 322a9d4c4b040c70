import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { WEATHER_ICONS } from '../../components/liveInfo/weatherIcons';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { WEATHER_NAMES, type LiveInfo } from '../../domain/liveInfo/liveInfo';
import { useColors } from '../../theme/useColors';

export function WeatherCard({ info: { tempC, code } }: { info: LiveInfo }) {
  const colors = useColors();
  const tempF = (tempC * 9) / 5 + 32;
  return (
    <Card style={{ backgroundColor: colors.weatherFill }}>
      <View aria-hidden style={styles.peaks}>
        <Svg width={200} height={96} fill={colors.onFill} fillOpacity={0.07}>
          <Path d="M0 96C40 90 50 36 76 36S100 66 114 66S136 4 160 4S186 50 200 56V96Z" />
          <Path d="M50 96C84 92 96 56 118 56S146 80 162 80S186 62 200 62V96Z" />
        </Svg>
      </View>
      <Row>
        <Column flex={1}>
          <Text variant="overline" color="onFillSecondary">
            Weather
          </Text>
          <Text variant="display" color="onFill">{`${Math.round(tempC)}°`}</Text>
          <Text color="onFill">{`${WEATHER_NAMES[code].en} · ${WEATHER_NAMES[code].zh} · ${Math.round(tempF)}°F`}</Text>
        </Column>
        <Icon icon={WEATHER_ICONS[code]} color="onFill" size={72} strokeWidth={1.2} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  peaks: { position: 'absolute', right: 0, bottom: 0 },
});
