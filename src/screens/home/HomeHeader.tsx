import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MountainBackdrop } from '../../components/art/MountainBackdrop';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { describeTripPhase } from '../../domain/trip/describeTripPhase';
import { TRIP_TYPE_NAMES } from '../../domain/trip/trip';
import { useStores } from '../../hooks/useStores';
import { radii, spacing } from '../../theme/spacing';

/** In a narrower window the largest headline would reach the sun. */
const MIN_DISPLAY_HEADLINE_WIDTH = 360;

export const HomeHeader = observer(function HomeHeader() {
  const navigation = useNavigation();
  const { contentStore, tripStore } = useStores();
  const isNarrow = useWindowDimensions().width < MIN_DISPLAY_HEADLINE_WIDTH;
  const { trip, phase } = tripStore;
  const cityName = contentStore.getCityName(trip.cityId);
  const countdown = phase.kind === 'undated' ? null : describeTripPhase(phase, cityName);
  return (
    <View style={styles.header}>
      <MountainBackdrop />
      <Row justify="space-between">
        <Text variant="overline" color="onFillSecondary">{`${TRIP_TYPE_NAMES[trip.type]} trip`}</Text>
        <IconButton icon={Settings} label="Settings" tone="onFill" onPress={() => navigation.navigate('Settings')} />
      </Row>
      {countdown ? (
        <Column gap="xs">
          <Text role="heading" variant={isNarrow ? 'figure' : 'display'} color="onFill" maxFontSizeMultiplier={1}>
            {countdown.headline}
          </Text>
          <Text color="onFillSecondary" style={styles.detail}>
            {countdown.detail}
          </Text>
        </Column>
      ) : (
        <Column gap="sm" align="flex-start">
          <Text role="heading" variant="figure" color="onFill">
            Your trip
          </Text>
          <Button
            label="Add arrival date"
            icon={CalendarPlus}
            tone="onFill"
            isCompact
            onPress={() => navigation.navigate('EditTrip')}
          />
        </Column>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: 216,
    paddingTop: spacing.sm,
    paddingBottom: 72,
    paddingLeft: 20,
    paddingRight: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  // Keeps the text off the pale peaks.
  detail: { maxWidth: '66%' },
});
