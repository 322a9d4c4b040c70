import { observer } from 'mobx-react-lite';
import { ALLERGEN_ICONS } from '../../components/allergens/allergenIcons';
import { Tag } from '../../components/Tag';
import { ALLERGEN_NAMES } from '../../domain/allergens/allergen';
import { listAllergensForUser } from '../../domain/allergens/listAllergensForUser';
import type { IngredientList } from '../../domain/menu/menuItem';
import { useStores } from '../../hooks/useStores';
import { WARNING_LABELS, WARNING_TONES } from './warningLevels';

/** The user's own allergens are always shown, however many there are. */
const VISIBLE_TAG_COUNT = 3;

export const AllergenTags = observer(function AllergenTags({ ingredients }: { ingredients: IngredientList }) {
  const { trip } = useStores().tripStore;
  const warnings = listAllergensForUser(ingredients, trip);
  const visibleWarnings = warnings.filter((warning, index) => warning.isAvoided || index < VISIBLE_TAG_COUNT);
  const hiddenCount = warnings.length - visibleWarnings.length;
  return (
    <>
      {visibleWarnings.map(({ allergenId, level, isAvoided }) => (
        <Tag
          key={allergenId}
          icon={ALLERGEN_ICONS[allergenId]}
          label={allergenId === 'wheat' ? 'Wheat' : ALLERGEN_NAMES[allergenId].en}
          accessibilityLabel={`${ALLERGEN_NAMES[allergenId].en}: ${WARNING_LABELS[level]}`}
          tone={isAvoided ? WARNING_TONES[level] : 'neutral'}
          isDashed={level === 'mayContain'}
        />
      ))}
      {hiddenCount > 0 && <Tag label={`+${hiddenCount}`} accessibilityLabel={`${hiddenCount} more`} />}
    </>
  );
});
