import path from 'node:path';
import { destinationSchema, type Destination } from '../../src/domain/addresses/destination';
import { assertUnique } from './assertUnique';
import { ContentError } from './ContentError';
import { readTable } from './readTable';

const { shape } = destinationSchema;
const rowSchema = destinationSchema
  .pick({ id: true, kind: true })
  .extend({ city: shape.cityId, zh: shape.nameZh, en: shape.nameEn, address: shape.addressZh });

export function buildDestinations(contentDirectory: string, cityIds: Iterable<string>): Destination[] {
  const knownCityIds = new Set(cityIds);
  const rows = readTable(path.join(contentDirectory, 'destinations.tsv'), rowSchema);
  assertUnique(rows, 'id', row => [row.id]);
  assertUnique(rows, 'name', row => [row.zh, row.en]);
  return rows.map(({ id, city, kind, zh, en, address, location }) => {
    if (!knownCityIds.has(city)) {
      throw new ContentError(location, `unknown city "${city}"`);
    }
    return { id, cityId: city, kind, nameZh: zh, nameEn: en, addressZh: address };
  });
}
