import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import manifest from '../../../generated/content/manifest.json';
import { parseContentPack } from './parseContentPack';

const packJson = readFileSync('generated/content/pack.json', 'utf8');

it('returns the built pack unchanged', () => {
  expect(parseContentPack(packJson, manifest, ['beijing'])).toEqual(JSON.parse(packJson));
});

it.each([
  ['another version than its manifest', pack => pack.version++],
  ['a newer format', pack => pack.formatVersion++],
  ['a missing table', pack => delete pack.tables.terms],
  ['an empty table', pack => (pack.tables.dishes = [])],
  ['an unknown allergen', pack => pack.tables.ingredients[0].contains.push('peanutt')],
  ['an unknown ingredient in a dish', pack => pack.tables.dishes.at(-1).ingredientIds.push('missing')],
  ['an unknown optional ingredient in a term', pack => pack.tables.terms[0].optionalIngredientIds.push('missing')],
])('refuses a pack with %s', (_, corruptPack) => {
  const pack = JSON.parse(packJson);
  corruptPack(pack);

  expect(parseContentPack(JSON.stringify(pack), manifest, [])).toBeNull();
});

it('refuses a pack that drops an installed city', () => {
  expect(parseContentPack(packJson, manifest, ['beijing', 'removed-city'])).toBeNull();
});

it('refuses a pack that is truncated at any offset', () => {
  fc.assert(
    fc.property(fc.nat(packJson.length - 1), length => {
      expect(parseContentPack(packJson.slice(0, length), manifest, [])).toBeNull();
    }),
    { seed: 1, numRuns: 20 },
  );
});

it('refuses any other JSON', () => {
  fc.assert(
    fc.property(fc.json(), json => {
      expect(parseContentPack(json, manifest, [])).toBeNull();
    }),
    { seed: 1 },
  );
});
