import Bean from 'lucide-react-native/icons/bean';
import Beef from 'lucide-react-native/icons/beef';
import Carrot from 'lucide-react-native/icons/carrot';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import Ham from 'lucide-react-native/icons/ham';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Sprout from 'lucide-react-native/icons/sprout';
import Wheat from 'lucide-react-native/icons/wheat';
import Wine from 'lucide-react-native/icons/wine';
import Svg, { Path } from 'react-native-svg';
import type { AllergenId } from '../../domain/allergens/allergen';
import type { DietId } from '../../domain/allergens/foodRestrictions';
import type { IconComponent } from '../Icon';

export const ALLERGEN_ICONS: Record<AllergenId, IconComponent> = {
  peanut: createOutlineIcon(
    'M12.6 4.4a4.9 4.9 0 0 1 7 7c-1.3 1.3-2.9 1.2-4.7 3s-1.5 3.5-3.1 5.1a5.15 5.15 0 0 1-7.3-7.3c1.6-1.6 3.3-1.3 5.1-3.1s1.7-3.4 3-4.7ZM15.5 7h.01M17 9.5h.01M7.5 14.5h.01M9.5 17h.01',
  ),
  tree_nut: Nut,
  shellfish: Shrimp,
  fish: Fish,
  egg: Egg,
  dairy: Milk,
  wheat: Wheat,
  soy: Bean,
  sesame: createOutlineIcon(
    'M12 2.5c1.7 2 2.8 3.7 2.8 5.4a2.8 2.8 0 0 1-5.6 0c0-1.7 1.1-3.4 2.8-5.4ZM6 12.8c1.7 2 2.8 3.7 2.8 5.4a2.8 2.8 0 0 1-5.6 0c0-1.7 1.1-3.4 2.8-5.4ZM18 12.8c1.7 2 2.8 3.7 2.8 5.4a2.8 2.8 0 0 1-5.6 0c0-1.7 1.1-3.4 2.8-5.4Z',
  ),
  pork: Ham,
  alcohol: Wine,
};

export const DIET_ICONS: Record<DietId, IconComponent> = { vegetarian: Carrot, vegan: Sprout, no_beef: Beef };

/** `outline` is a path in Lucide's 24 × 24 box. */
function createOutlineIcon(outline: string): IconComponent {
  return function OutlineIcon({ size, color, strokeWidth }) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={outline}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}
