import { useNavigation } from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { City } from '../../domain/cities/city';
import { getRouteDistanceKm } from '../../domain/map/getRouteDistanceKm';
import { formatDecimal } from '../../domain/money/formatMoney';
import { formatCount } from '../../domain/text/formatCount';
import { useStores } from '../../hooks/useStores';

export const JourneySummary = observer(function JourneySummary({ route }: { route: City[] }) {
  const navigation = useNavigation();
  const { cityCount, dayCount } = useStores().checkInStore;
  const buttonProps = { label: 'Check in', icon: MapPinPlus, onPress: () => navigation.navigate('EditCheckIn', {}) };
  if (cityCount === 0) {
    return (
      <Column gap="md">
        <Column gap="xs">
          <Text role="heading" variant="heading" align="center">
            Your map starts here
          </Text>
          <Text color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
            Check in to each city you reach, and watch your route take shape.
          </Text>
        </Column>
        <Button {...buttonProps} />
      </Column>
    );
  }
  return (
    <Row justify="space-between" canWrap>
      <Column>
        <Text role="heading" variant="heading">
          {formatCount(cityCount, 'city', 'cities')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatCount(dayCount, 'day')}
          {cityCount > 1 && ` · ${formatDecimal(getRouteDistanceKm(route), 0)} km`}
        </Text>
      </Column>
      <Button {...buttonProps} isCompact />
    </Row>
  );
});
