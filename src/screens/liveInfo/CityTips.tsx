import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Paragraph } from '../../components/Paragraph';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { getAllergenStatus } from '../../domain/allergens/getAllergenStatus';
import { formatDate } from '../../domain/calendar/calendarDate';
import { createDishItem } from '../../domain/menu/createDishItem';
import { useStores } from '../../hooks/useStores';

const DISH_APPEARANCES = {
  contains: { tone: 'danger', icon: TriangleAlert },
  mayContain: { tone: 'warning', icon: TriangleAlert },
  unknown: { tone: 'muted' },
  notListed: { tone: 'muted' },
} as const;

export const CityTips = observer(function CityTips({ cityId }: { cityId: string }) {
  const { contentStore } = useStores();
  const tip = contentStore.guide.cityTips.find(candidate => candidate.cityId === cityId);
  return (
    tip && (
      <Section
        title={`${contentStore.getCityName(cityId)} tips`}
        accessory={
          <Text variant="caption" color="textSecondary">
            {`Written ${formatDate(tip.writtenOn, 'long')}`}
          </Text>
        }
      >
        <Card>
          <Paragraph title="From the airport" text={tip.arrival} />
          <Divider />
          <Paragraph title="Getting around" text={tip.transport} />
          <Divider />
          <Paragraph title="What to eat" text={tip.food} />
          <Row canWrap>
            {tip.dishIds.map(dishId => (
              <DishLink key={dishId} dishId={dishId} />
            ))}
          </Row>
        </Card>
      </Section>
    )
  );
});

const DishLink = observer(function DishLink({ dishId }: { dishId: string }) {
  const navigation = useNavigation();
  const { contentStore, tripStore } = useStores();
  const { dictionary } = contentStore;
  const dish = dictionary.status === 'ready' && dictionary.menuIndex.dishesById.get(dishId);
  if (!dish) {
    return null;
  }
  const item = createDishItem(dish, dictionary.menuIndex);
  return (
    <Button
      label={dish.en}
      {...DISH_APPEARANCES[getAllergenStatus(item, tripStore.trip)]}
      isCompact
      onPress={() => navigation.navigate('DishDetail', { item })}
    />
  );
});
