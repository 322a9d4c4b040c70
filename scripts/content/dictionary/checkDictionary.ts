import { listAllergens } from '../../../src/domain/allergens/listAllergens';
import type { MenuIndex } from '../../../src/domain/menu/buildMenuIndex';
import { getIngredients } from '../../../src/domain/menu/getIngredients';
import { chooseSegments } from '../../../src/domain/menu/name/chooseSegments';
import { collectIngredients } from '../../../src/domain/menu/name/collectIngredients';
import { findCandidates } from '../../../src/domain/menu/name/findCandidates';
import { splitPhrases } from '../../../src/domain/menu/name/splitPhrases';
import { normalizeText } from '../../../src/domain/menu/normalizeText';
import { assertUnique } from '../assertUnique';
import { ContentError } from '../ContentError';
import type { DictionaryTables } from './readDictionaryTables';

type DishRow = DictionaryTables['dishes'][number];
type EntryRow = DishRow | DictionaryTables['terms'][number];

/** Throws a `ContentError` for the first row that contradicts another. */
export function checkDictionary(tables: DictionaryTables, menuIndex: MenuIndex): void {
  const listNames = ({ zh, aliases }: EntryRow) => [
    ...new Set([zh, ...aliases].map(name => normalizeText(name, menuIndex))),
  ];
  assertUnique(tables.ingredients, 'id', ({ id }) => [id]);
  assertUnique(tables.dishes, 'id', ({ id }) => [id]);
  assertUnique(tables.dishes, 'name or alias', listNames);
  assertUnique(tables.terms, 'name or alias', listNames);
  assertUnique(tables.characterVariants, 'variant', ({ variant }) => [variant]);
  assertUnique(tables.lookAlikes, 'misread character', ({ misread }) => [misread]);
  assertUnique(tables.pinyinOverrides, 'word', ({ zh }) => [zh]);

  for (const row of [...tables.dishes, ...tables.terms]) {
    const unknownId = [...row.ingredientIds, ...row.optionalIngredientIds].find(
      id => !menuIndex.ingredientsById.has(id),
    );
    if (unknownId !== undefined) {
      throw new ContentError(row.location, `unknown ingredient ID "${unknownId}"`);
    }
    assertUnique([row], 'ingredient', () => [...row.ingredientIds, ...row.optionalIngredientIds]);
    const unreadableName = listNames(row).find(name => splitPhrases(name)[0]?.text !== name);
    if (unreadableName !== undefined) {
      throw new ContentError(row.location, `"${unreadableName}" has spaces or punctuation, so it can never match`);
    }
  }
  const termIndex: MenuIndex = { ...menuIndex, dishesByName: new Map() };
  for (const dish of tables.dishes) {
    listNames(dish).forEach(name => assertImpliedAllergens(dish, name, termIndex));
  }
}

/** Whatever the terms in `name` would flag as "Contains" must be flagged by the dish's own ingredients. */
function assertImpliedAllergens(dish: DishRow, name: string, termIndex: MenuIndex): void {
  const segments = chooseSegments(name, findCandidates(name, termIndex));
  const impliedWarnings = listAllergens(collectIngredients([{ text: name, segments, candidates: [] }], termIndex));
  const listedTags = getIngredients([...dish.ingredientIds, ...dish.optionalIngredientIds], termIndex).flatMap(
    ({ contains, mayContain }) => [...contains, ...mayContain],
  );
  const missing = impliedWarnings.find(
    ({ level, allergenId }) => level === 'contains' && !listedTags.includes(allergenId),
  );
  if (missing) {
    throw new ContentError(
      dish.location,
      `"${segments.map(({ zh }) => zh).join('|')}" implies ${missing.allergenId} (${missing.ingredientNames.join(', ')}), ` +
        'which the ingredients lack. Add the ingredient or, if the name misleads, a term for it.',
    );
  }
}
