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
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useStores } from '../../hooks/useStores';
import { radii, spacing } from '../../theme/spacing';

// The backdrop scales with the width, and its sun must stay below the Settings button.
const HEIGHT_TO_WIDTH_RATIO = 0.625;
const MAX_BACKDROP_HEIGHT = 300;
const MAX_DETAIL_LINE_LENGTH = 32;

export const HomeHeader = observer(function HomeHeader() {
  const navigation = useNavigation();
  const { contentStore, tripStore } = useStores();
  // The text must stay clear of the sun and the peaks.
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const minHeight = Math.min(useWindowDimensions().width * HEIGHT_TO_WIDTH_RATIO, MAX_BACKDROP_HEIGHT);
  const { trip, phase } = tripStore;
  const cityName = contentStore.getCityName(trip.cityId);
  const countdown = phase.kind === 'undated' ? null : describeTripPhase(phase, cityName);
  return (
    <View style={[styles.header, { minHeight }]}>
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
            {isNarrow || isLargeText || countdown.detail.length > MAX_DETAIL_LINE_LENGTH
              ? countdown.detail.replace(' · ', '\n')
              : countdown.detail}
          </Text>
        </Column>
      ) : (
        <Column gap="sm" align="flex-start">
          <Text role="heading" variant="figure" color="onFill" maxFontSizeMultiplier={1}>
            Your trip
          </Text>
          <Button
            label="Add arrival date"
            icon={CalendarPlus}
            tone="surface"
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
