import type { FoodRestrictions } from '../../domain/allergens/foodRestrictions';
import { hasRestrictions } from '../../domain/allergens/formatRestrictions';
import type { MenuItem } from '../../domain/menu/menuItem';
import type { StatusFilter } from '../../domain/menuScan/groupItemsByStatus';
import { formatCount } from '../../domain/text/formatCount';

/** Omits "0 flagged" when nothing was checked, because it would read as an all-clear. */
export function formatScanCounts(groups: Record<StatusFilter, MenuItem[]>, restrictions: FoodRestrictions): string {
  if (groups.all.length === 0) {
    return 'No dishes read';
  }
  const dishCountText = formatCount(groups.all.length, 'dish', 'dishes');
  return hasRestrictions(restrictions) ? `${dishCountText}, ${groups.flagged.length} flagged` : dishCountText;
}
