import Flame from 'lucide-react-native/icons/flame';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Utensils from 'lucide-react-native/icons/utensils';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { Button } from '../../components/Button';
import { ChineseText } from '../../components/ChineseText';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import type { Dish } from '../../domain/menu/dictionary';
import { useSpeakMandarin } from '../../hooks/useSpeakMandarin';
import type { ScreenProps } from '../routes';
import { AllergenReasons } from './AllergenReasons';
import { COURSE_NAMES, CUISINE_NAMES, getSpiceName } from './dishLabels';
import { IngredientSection } from './IngredientSection';
import { AddToOrderButton } from './order/AddToOrderButton';
import { PriceList } from './PriceList';
import { useShowDishQuestions } from './useShowDishQuestions';
import { WordByWordText } from './WordByWordText';

const MAX_LARGE_NAME_LENGTH = 8;

export function DishDetailScreen({ route }: ScreenProps<'DishDetail'>) {
  const { item } = route.params;
  const { dish } = item;
  const showToServer = useShowDishQuestions(item);
  const speakMandarin = useSpeakMandarin();
  const nameZh = dish?.zh ?? item.sourceText;

  const footer = (
    <Row canWrap>
      <Button label="Show to server" icon={MessageSquareText} onPress={showToServer} style={{ flexGrow: 3 }} />
      <AddToOrderButton item={item} appearance="label" />
    </Row>
  );
  return (
    <Screen
      footer={footer}
      topBar={<TopBar actions={<IconButton icon={Volume2} label="Speak" onPress={() => speakMandarin(nameZh)} />} />}
    >
      <Column gap="xs">
        <ChineseText selectable variant={nameZh.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'figure'}>
          {nameZh}
        </ChineseText>
        <Text color="textSecondary">{dish?.pinyin ?? 'Not in dictionary'}</Text>
      </Column>
      <Row align="flex-start">
        <Column flex={1}>
          <Text role="heading" variant="heading">
            {dish?.en ?? (item.en || 'Unknown dish')}
          </Text>
        </Column>
        <PriceList prices={item.prices} />
      </Row>
      {dish ? <DishFacts dish={dish} /> : <WordByWordText words={item.words} />}
      {item.matchType === 'approximate' && (
        <Notice
          title="Approximate match"
          message={`The menu was read as ${item.sourceText}. Compare it with the name above.`}
        />
      )}
      <AllergenReasons item={item} />
      <IngredientSection item={item} />
      <Text variant="caption" color="textSecondary" align="center">
        Recipes vary from kitchen to kitchen. Always ask staff.
      </Text>
    </Screen>
  );
}

function DishFacts({ dish }: { dish: Dish }) {
  return (
    <>
      <Row gap="xs" canWrap>
        <Tag icon={MapPin} label={CUISINE_NAMES[dish.cuisine]} />
        <Tag icon={Utensils} label={COURSE_NAMES[dish.course]} />
        {dish.spiceLevel > 0 && <Tag icon={Flame} label={getSpiceName(dish.spiceLevel)} />}
      </Row>
      <Text color="textSecondary">{dish.description}</Text>
    </>
  );
}
