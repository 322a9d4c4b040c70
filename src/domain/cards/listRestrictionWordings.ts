import { ALLERGEN_IDS, type AllergenId } from '../allergens/allergen';
import type { DietId, FoodRestrictions } from '../allergens/foodRestrictions';
import type { FoodName } from './foodNames';

export interface RestrictionWording {
  /** False for what a card words as "I don't eat". */
  isAllergy: boolean;
  /** Completes "I am allergic to …" or "I don't eat …". */
  names: readonly FoodName[];
  /** What the kitchen must leave out, including the sources that a cook would not connect with `names`. */
  foods: readonly FoodName[];
  /** The source that is most often overlooked, for a text with room for only one. */
  mainHiddenSource: FoodName;
}

/** The wording of each restriction: allergies first, then the diet, pork and alcohol. */
export function listRestrictionWordings({ allergenIds, dietId }: FoodRestrictions): RestrictionWording[] {
  const wordings = ALLERGEN_IDS.filter(id => allergenIds.includes(id)).map(id => WORDINGS[id]);
  return [
    ...wordings.filter(({ isAllergy }) => isAllergy),
    ...(dietId ? [WORDINGS[dietId]] : []),
    ...wordings.filter(({ isAllergy }) => !isAllergy),
  ];
}

const NON_VEGETARIAN_FOODS: readonly FoodName[] = ['肉类', '肉末', '肉汤', '动物油', '鸡精', '鱼', '海鲜', '蚝油'];

const WORDINGS: Record<AllergenId | DietId, RestrictionWording> = {
  peanut: { isAllergy: true, names: ['花生'], foods: ['花生', '花生油', '花生酱'], mainHiddenSource: '花生油' },
  tree_nut: {
    isAllergy: true,
    names: ['坚果'],
    foods: ['核桃', '腰果', '杏仁', '松子', '其他坚果'],
    mainHiddenSource: '坚果碎',
  },
  shellfish: {
    isAllergy: true,
    names: ['虾蟹贝类'],
    foods: ['虾', '蟹', '贝类', '螺', '鱿鱼', '虾皮', '蚝油'],
    mainHiddenSource: '蚝油',
  },
  fish: { isAllergy: true, names: ['鱼'], foods: ['鱼', '鱼露', '鱼丸', '鱼汤'], mainHiddenSource: '鱼露' },
  egg: { isAllergy: true, names: ['蛋类'], foods: ['蛋类', '蛋清', '蛋液', '蛋黄酱'], mainHiddenSource: '蛋清' },
  dairy: {
    isAllergy: true,
    names: ['乳制品'],
    foods: ['牛奶', '奶粉', '奶精', '奶油', '黄油', '奶酪', '其他乳制品'],
    mainHiddenSource: '黄油',
  },
  wheat: {
    isAllergy: true,
    names: ['小麦', '麸质'],
    foods: ['面粉', '面食', '面筋', '酱油', '大麦', '青稞', '黑麦', '麦芽', '啤酒'],
    mainHiddenSource: '酱油',
  },
  soy: {
    isAllergy: true,
    names: ['大豆'],
    foods: ['大豆', '豆制品', '酱油', '豆瓣酱', '豆豉', '豆油'],
    mainHiddenSource: '酱油',
  },
  sesame: { isAllergy: true, names: ['芝麻'], foods: ['芝麻', '香油', '芝麻酱'], mainHiddenSource: '香油' },
  pork: { isAllergy: false, names: ['猪肉'], foods: ['猪肉', '猪油', '火腿', '猪骨汤'], mainHiddenSource: '猪油' },
  alcohol: { isAllergy: false, names: ['含酒食物'], foods: ['酒', '料酒', '啤酒', '酒酿'], mainHiddenSource: '料酒' },
  vegetarian: {
    isAllergy: false,
    names: ['肉类', '鱼', '海鲜'],
    foods: NON_VEGETARIAN_FOODS,
    mainHiddenSource: '猪油',
  },
  vegan: {
    isAllergy: false,
    names: ['肉类', '鱼', '海鲜', '蛋类', '乳制品'],
    foods: [...NON_VEGETARIAN_FOODS, '蛋类', '乳制品', '蜂蜜'],
    mainHiddenSource: '猪油',
  },
  no_beef: { isAllergy: false, names: ['牛肉'], foods: ['牛肉', '牛杂', '牛油', '牛骨汤'], mainHiddenSource: '牛油' },
};
