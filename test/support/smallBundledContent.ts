import manifest from '../../generated/content/manifest.json';
import pack from '../../generated/content/pack.json';

const popularDishIds = new Set(pack.tables.popularDishIds);
const dishes = pack.tables.dishes.filter(dish => popularDishIds.has(dish.id));
const tables = { ...pack.tables, dishes, terms: [], characterVariants: [] };

/** The real pack with only its popular dishes, which makes each start several times faster. */
export const smallBundledContent = { manifest, loadPack: async () => ({ ...pack, tables }) };
