import path from 'node:path';
import { cityTipSchema, type CityTip } from '../../src/domain/cities/cityTip';
import type { Dish } from '../../src/domain/menu/dictionary';
import { assertUnique } from './assertUnique';
import { ContentError } from './ContentError';
import { indexDishIdsByName } from './indexDishIdsByName';
import { listCellSchema, readTable } from './readTable';

const { shape } = cityTipSchema;
const rowSchema = cityTipSchema.pick({ arrival: true, transport: true, food: true }).extend({
  city: shape.cityId,
  dishes: listCellSchema.pipe(shape.dishIds),
  written_on: shape.writtenOn,
});

/** The `dishes` column holds Chinese names or aliases, which become dish IDs. */
export function buildCityTips(
  contentDirectory: string,
  cityIds: Iterable<string>,
  dishes: readonly Pick<Dish, 'id' | 'zh' | 'aliases'>[],
): CityTip[] {
  const rows = readTable(path.join(contentDirectory, 'city-tips.tsv'), rowSchema);
  assertUnique(rows, 'city', row => [row.city]);
  const knownCityIds = new Set(cityIds);
  const dishIdsByName = indexDishIdsByName(dishes);

  return rows.map(row => {
    if (!knownCityIds.has(row.city)) {
      throw new ContentError(row.location, `unknown city ID "${row.city}"`);
    }
    const dishIds = row.dishes.map(name => {
      const dishId = dishIdsByName.get(name);
      if (dishId === undefined) {
        throw new ContentError(row.location, `unknown dish "${name}"`);
      }
      return dishId;
    });
    assertUnique([row], 'dish', () => dishIds);
    const { arrival, transport, food } = row;
    return { cityId: row.city, arrival, transport, food, dishIds, writtenOn: row.written_on };
  });
}
