import { ChineseText } from '../../components/ChineseText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { Ingredient } from '../../domain/menu/dictionary';
import type { MenuItem } from '../../domain/menu/menuItem';

export function IngredientSection({ item }: { item: MenuItem }) {
  const { usual, optional } = item.ingredients;
  const aliases = item.dish?.aliases ?? [];
  return (
    usual.length + optional.length > 0 && (
      <Section title="Recipe">
        <RowGroup>
          {usual.length > 0 && (
            <ListRow title={item.dish ? 'Usually made with' : 'The name points to'} subtitle={joinNames(usual)} />
          )}
          {optional.length > 0 && <ListRow title="Some kitchens add" subtitle={joinNames(optional)} />}
          {aliases.length > 0 && (
            <ListRow
              title="Also written"
              subtitle={<ChineseText color="textSecondary">{aliases.join('、')}</ChineseText>}
            />
          )}
        </RowGroup>
      </Section>
    )
  );
}

function joinNames(ingredients: readonly Ingredient[]): string {
  return ingredients.map(ingredient => ingredient.en).join(', ');
}
