import path from 'node:path';
import { dishSchema, type Dish } from '../../src/domain/menu/dictionary';
import { assertUnique } from './assertUnique';
import { ContentError } from './ContentError';
import { indexDishIdsByName } from './indexDishIdsByName';
import { readTable } from './readTable';

/** Returns the IDs of the dishes that `popular-dishes.tsv` lists by name or alias, best known first. */
export function buildPopularDishes(contentDirectory: string, dishes: readonly Dish[]): string[] {
  const dishIdsByName = indexDishIdsByName(dishes);
  const rows = readTable(path.join(contentDirectory, 'popular-dishes.tsv'), dishSchema.pick({ zh: true })).map(row => {
    const dishId = dishIdsByName.get(row.zh);
    if (dishId === undefined) {
      throw new ContentError(row.location, `"${row.zh}" is not the name or alias of a dish`);
    }
    return { ...row, dishId };
  });
  assertUnique(rows, 'dish', row => [row.dishId]);
  return rows.map(row => row.dishId);
}
