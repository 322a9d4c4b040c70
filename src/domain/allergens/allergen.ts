export const ALLERGEN_IDS = [
  'peanut',
  'tree_nut',
  'shellfish',
  'fish',
  'egg',
  'dairy',
  'wheat',
  'soy',
  'sesame',
  'pork',
  'alcohol',
] as const;

export type AllergenId = (typeof ALLERGEN_IDS)[number];

export const ALLERGEN_NAMES: Record<AllergenId, { en: string; zh: string }> = {
  peanut: { en: 'Peanut', zh: '花生' },
  tree_nut: { en: 'Tree nut', zh: '坚果' },
  shellfish: { en: 'Shellfish', zh: '虾蟹贝类' },
  fish: { en: 'Fish', zh: '鱼' },
  egg: { en: 'Egg', zh: '蛋' },
  dairy: { en: 'Dairy', zh: '乳制品' },
  wheat: { en: 'Wheat / gluten', zh: '小麦' },
  soy: { en: 'Soy', zh: '大豆' },
  sesame: { en: 'Sesame', zh: '芝麻' },
  pork: { en: 'Pork', zh: '猪肉' },
  alcohol: { en: 'Alcohol', zh: '酒' },
};
