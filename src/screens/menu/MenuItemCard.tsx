import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { StatusBanner } from '../../components/allergens/StatusBanner';
import { Card } from '../../components/Card';
import { ChineseText } from '../../components/ChineseText';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import type { Dish } from '../../domain/menu/dictionary';
import type { MenuItem } from '../../domain/menu/menuItem';
import { spacing } from '../../theme/spacing';
import { AllergenTags } from './AllergenTags';
import { AddToOrderButton } from './order/AddToOrderButton';
import { PriceList } from './PriceList';
import { SpiceLevel } from './SpiceLevel';
import { TranslateButton } from './TranslateButton';
import { useShowDishQuestions } from './useShowDishQuestions';
import { WordByWordText } from './WordByWordText';

export const MenuItemCard = memo(function MenuItemCard({ item }: { item: MenuItem }) {
  const navigation = useNavigation();
  const showDishQuestions = useShowDishQuestions(item);
  const { dish } = item;
  return (
    <Card isPadded={false}>
      <Touchable onPress={() => navigation.navigate('DishDetail', { item })}>
        <StatusBanner item={item} />
        <Column gap="xs" style={styles.body}>
          <Row align="flex-start">
            <Column flex={1}>{dish ? <DishName item={item} dish={dish} /> : <UnmatchedName item={item} />}</Column>
            <PriceList prices={item.prices} />
          </Row>
          {dish ? <Text color="textSecondary">{dish.description}</Text> : <WordByWordText words={item.words} />}
        </Column>
      </Touchable>
      <Row align="flex-end" style={styles.footer}>
        <Column flex={1}>
          <Row gap="xs" canWrap style={dish ? styles.tags : styles.tagsAboveActions}>
            <AllergenTags ingredients={item.ingredients} />
          </Row>
          {!dish && (
            <Row canWrap style={styles.actions}>
              <TextButton label="Ask staff" icon={MessageSquareText} onPress={showDishQuestions} />
              <TranslateButton text={item.sourceText} />
            </Row>
          )}
        </Column>
        <AddToOrderButton item={item} appearance="icon" />
      </Row>
    </Card>
  );
});

function DishName({ item, dish }: { item: MenuItem; dish: Dish }) {
  return (
    <>
      <Row gap="xs">
        <Text variant="rowTitle" style={styles.name}>
          {dish.en}
        </Text>
        <SpiceLevel level={dish.spiceLevel} />
      </Row>
      <Row align="baseline" canWrap style={styles.chineseName}>
        <ChineseText style={styles.name}>{item.sourceText}</ChineseText>
        <Text variant="caption" color="textSecondary" style={styles.name}>
          {dish.pinyin}
        </Text>
      </Row>
      {item.matchType === 'approximate' && (
        <Text variant="caption" color="warning">{`Approximate match: ${dish.zh}`}</Text>
      )}
    </>
  );
}

function UnmatchedName({ item }: { item: MenuItem }) {
  return (
    <>
      {item.en !== '' && item.en !== item.sourceText && <Text variant="rowTitle">{item.en}</Text>}
      <Row align="baseline" canWrap style={styles.chineseName}>
        <ChineseText variant="rowText" style={styles.name}>
          {item.sourceText}
        </ChineseText>
        <Text variant="caption" color="textSecondary">
          Not in dictionary
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  name: { flexShrink: 1 },
  chineseName: { rowGap: 0, columnGap: 6 },
  // The margin aligns the first button's icon with the text above it.
  actions: { rowGap: 0, marginLeft: -spacing.xs },
  footer: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  tags: { paddingVertical: 9 },
  tagsAboveActions: { paddingTop: spacing.xs },
});
