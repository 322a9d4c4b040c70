import type { FoodRestrictions } from '../allergens/foodRestrictions';
import { getAllergenStatus, type AllergenStatus } from '../allergens/getAllergenStatus';
import type { MenuItem } from '../menu/menuItem';

export type StatusFilter = 'all' | 'flagged' | 'unknown' | 'other';

const FILTER_BY_STATUS: Record<AllergenStatus, StatusFilter> = {
  contains: 'flagged',
  mayContain: 'flagged',
  unknown: 'unknown',
  notListed: 'other',
};

export function groupItemsByStatus(
  items: MenuItem[],
  restrictions: FoodRestrictions,
): Record<StatusFilter, MenuItem[]> {
  const groups: Record<StatusFilter, MenuItem[]> = { all: items, flagged: [], unknown: [], other: [] };
  for (const item of items) {
    groups[FILTER_BY_STATUS[getAllergenStatus(item, restrictions)]].push(item);
  }
  return groups;
}
