import Beef from 'lucide-react-native/icons/beef';
import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import { ALLERGEN_ICONS } from '../../components/allergens/allergenIcons';
import { StatusBanner } from '../../components/allergens/StatusBanner';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import type { IconComponent } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { ALLERGEN_NAMES } from '../../domain/allergens/allergen';
import type { Warning } from '../../domain/allergens/findWarning';
import { DIET_CONFLICT_NAMES, type FoodRestrictions } from '../../domain/allergens/foodRestrictions';
import { getDietWarning } from '../../domain/allergens/getDietWarning';
import { listAllergensForUser } from '../../domain/allergens/listAllergensForUser';
import type { IngredientList, MenuItem } from '../../domain/menu/menuItem';
import { formatList } from '../../domain/text/formatList';
import { useStores } from '../../hooks/useStores';
import { WARNING_LABELS, WARNING_TONES } from './warningLevels';

interface Reason extends Warning {
  name: string;
  icon: IconComponent;
  isAvoided: boolean;
}

/** Each allergen of `item`, with the ingredients that it comes from. */
export const AllergenReasons = observer(function AllergenReasons({ item }: { item: MenuItem }) {
  const reasons = listReasons(item.ingredients, useStores().tripStore.trip);
  return (
    <Card isPadded={false}>
      <StatusBanner item={item} />
      {reasons.map((reason, index) => (
        <Fragment key={reason.name}>
          {index > 0 && <Divider isInset />}
          <ReasonRow {...reason} />
        </Fragment>
      ))}
      {reasons.length === 0 && (
        <ListRow title="No allergens listed" subtitle="Oils, sauces and shared pans can still add them." />
      )}
    </Card>
  );
});

function listReasons(ingredients: IngredientList, restrictions: FoodRestrictions): Reason[] {
  const { dietId } = restrictions;
  const allergenReasons = listAllergensForUser(ingredients, restrictions).map(warning => ({
    ...warning,
    name: ALLERGEN_NAMES[warning.allergenId].en,
    icon: ALLERGEN_ICONS[warning.allergenId],
  }));
  const dietWarning = dietId && getDietWarning(ingredients, dietId);
  const dietReasons = dietWarning
    ? [{ ...dietWarning, name: DIET_CONFLICT_NAMES[dietId], icon: Beef, isAvoided: true }]
    : [];
  return [
    ...allergenReasons.filter(reason => reason.isAvoided),
    ...dietReasons,
    ...allergenReasons.filter(reason => !reason.isAvoided),
  ];
}

function ReasonRow({ name, icon, level, ingredientNames, isAvoided }: Reason) {
  const tone = isAvoided ? WARNING_TONES[level] : 'neutral';
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={name}
      subtitle={
        level === 'contains'
          ? `From ${formatList(ingredientNames)}`
          : `From ${formatList(ingredientNames, 'or')}, in some kitchens`
      }
      value={<Tag label={WARNING_LABELS[level]} tone={tone} isDashed={level === 'mayContain'} />}
    />
  );
}
