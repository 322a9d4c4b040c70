import type { MenuIndex } from '../menu/buildMenuIndex';
import type { MenuItem } from '../menu/menuItem';
import { uniteIngredients } from '../menu/uniteIngredients';
import type { MenuScanPage } from './menuScan';
import { getPageAnalysis } from './pageAnalysisCache';

export interface AnalyzedPage extends MenuScanPage {
  items: MenuItem[];
}

export type PhotoPage = AnalyzedPage & { photoFileName: string };

export interface AnalyzedScan {
  pages: AnalyzedPage[];
  /** Each dish once, in reading order, then the likely noise. */
  items: MenuItem[];
  otherTexts: string[];
}

export function analyzeMenuScan(pages: readonly MenuScanPage[], menuIndex: MenuIndex): AnalyzedScan {
  const analyzedPages = pages.map(page => ({ ...page, ...getPageAnalysis(page, menuIndex) }));
  const itemsByName = new Map<string, MenuItem>();
  for (const item of analyzedPages.flatMap(page => page.items)) {
    const earlierItem = itemsByName.get(item.normalizedName);
    itemsByName.set(item.normalizedName, earlierItem ? mergeItems(earlierItem, item) : item);
  }
  const items = [...itemsByName.values()];
  return {
    // An outline on the photo shows the merged item too, so it always agrees with the list.
    pages: analyzedPages.map(({ otherLines, ...page }) => ({
      ...page,
      items: page.items.map(item => ({ ...item, ...itemsByName.get(item.normalizedName), frame: item.frame })),
    })),
    items: [...items.filter(item => !isLikelyNoise(item)), ...items.filter(isLikelyNoise)],
    otherTexts: [...new Set(analyzedPages.flatMap(page => page.otherLines.map(line => line.text)))],
  };
}

export function listPhotoPages(pages: readonly AnalyzedPage[]): PhotoPage[] {
  return pages.filter((page): page is PhotoPage => page.photoFileName !== null);
}

/** Nothing in the text points to a food. */
function isLikelyNoise({ ingredients }: MenuItem): boolean {
  return ingredients.usual.length === 0 && ingredients.optional.length === 0;
}

/** A screenshot can cut off a dish's price or description, so a repeat adds what it has. */
function mergeItems(first: MenuItem, repeat: MenuItem): MenuItem {
  const pricesByJson = new Map([...first.prices, ...repeat.prices].map(price => [JSON.stringify(price), price]));
  return {
    ...(first.matchType === 'exact' && repeat.matchType !== 'exact' ? repeat : first),
    prices: [...pricesByJson.values()],
    ingredients: uniteIngredients(first.ingredients, repeat.ingredients),
  };
}
