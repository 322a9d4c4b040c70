import type { Course, Cuisine } from '../../domain/menu/dictionary';

export const CUISINE_NAMES: Record<Cuisine, string> = {
  home: 'Home-style', sichuan: 'Sichuan', hunan: 'Hunan', cantonese: 'Cantonese', chaoshan: 'Chaoshan', hakka: 'Hakka', hong_kong: 'Hong Kong', shanghai: 'Shanghai', jiangsu: 'Jiangsu', zhejiang: 'Zhejiang', anhui: 'Anhui', fujian: 'Fujian', taiwan: 'Taiwan', shandong: 'Shandong', beijing: 'Beijing', northern: 'Northern', dongbei: 'Dongbei', northwest: 'North-west', xinjiang: 'Xinjiang', mongolian: 'Mongolian', tibetan: 'Tibetan', yunnan: 'Yunnan', guizhou: 'Guizhou', guangxi: 'Guangxi', hainan: 'Hainan', hubei: 'Hubei', jiangxi: 'Jiangxi', japanese: 'Japanese', korean: 'Korean', southeast_asian: 'South-east Asian', indian: 'Indian', western: 'Western',
};

export const COURSE_NAMES: Record<Course, string> = {
  cold: 'Cold dishes', meat: 'Meat', poultry: 'Poultry', seafood: 'Fish and seafood', vegetable: 'Vegetables', tofu_egg: 'Tofu and egg', soup: 'Soup', noodle: 'Noodles', rice: 'Rice and congee', dumpling: 'Dumplings and buns', bread: 'Breads', dim_sum: 'Dim sum', breakfast: 'Breakfast', hot_pot: 'Hot pot', dip: 'Dips', grill: 'Grill and skewers', snack: 'Snacks', dessert: 'Dessert', tea_coffee: 'Tea and coffee', soft_drink: 'Soft drinks', alcohol: 'Beer, wine and spirits',
};

export function getSpiceName(spiceLevel: number): string {
  return ['Not spicy', 'Mildly hot', 'Medium hot'][spiceLevel] ?? 'Very hot';
}
