import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { describeAllergenStatus } from '../../domain/allergens/describeAllergenStatus';
import { getAllergenStatus } from '../../domain/allergens/getAllergenStatus';
import type { MenuItem } from '../../domain/menu/menuItem';
import { useStores } from '../../hooks/useStores';
import { Banner } from '../Banner';

const APPEARANCES = {
  contains: { tone: 'dangerFill', icon: TriangleAlert },
  mayContain: { tone: 'warning', icon: TriangleAlert },
  unknown: { tone: 'muted', icon: CircleQuestionMark },
} as const;

/** The banner across the top of a dish's card. Nothing for an exact dish with no warning. */
export const StatusBanner = observer(function StatusBanner({
  item,
}: {
  item: Pick<MenuItem, 'ingredients' | 'matchType'>;
}) {
  const { trip } = useStores().tripStore;
  const status = getAllergenStatus(item, trip);
  const text = describeAllergenStatus(item, trip);
  return status !== 'notListed' && text !== null && <Banner {...APPEARANCES[status]} text={text} />;
});
