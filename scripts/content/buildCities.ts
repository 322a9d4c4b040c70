import path from 'node:path';
import { pinyin } from 'pinyin-pro';
import { citySchema, type City } from '../../src/domain/cities/city';
import { assertUnique } from './assertUnique';
import { listCellSchema, numberCellSchema, readTable } from './readTable';

const { shape } = citySchema;
const rowSchema = citySchema.pick({ id: true, province: true }).extend({
  en: shape.nameEn,
  zh: shape.nameZh,
  lat: numberCellSchema.pipe(shape.lat),
  lng: numberCellSchema.pipe(shape.lng),
  aliases: listCellSchema,
});

export function buildCities(contentDirectory: string): City[] {
  const rows = readTable(path.join(contentDirectory, 'cities.tsv'), rowSchema);
  assertUnique(rows, 'id', row => [row.id]);
  return rows.map(row => ({
    ...row,
    nameEn: row.en,
    nameZh: row.zh,
    pinyin: pinyin(row.zh, { toneType: 'none', separator: '' }),
  }));
}
