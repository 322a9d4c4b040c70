import { analyzeMenuPage, type MenuPageAnalysis } from '../menu/analyzeMenuPage';
import type { MenuIndex } from '../menu/buildMenuIndex';
import type { MenuScanPage } from './menuScan';

// A page takes about a frame to analyse, and the history, the result and the photo view all show it.
const cache = new WeakMap<MenuIndex, WeakMap<MenuScanPage, MenuPageAnalysis>>();

export function getPageAnalysis(page: MenuScanPage, menuIndex: MenuIndex): MenuPageAnalysis {
  const analysesByPage = cache.get(menuIndex) ?? new WeakMap<MenuScanPage, MenuPageAnalysis>();
  const analysis = analysesByPage.get(page) ?? analyzeMenuPage(page.lines, menuIndex);
  cache.set(menuIndex, analysesByPage.set(page, analysis));
  return analysis;
}

export function hasPageAnalysis(page: MenuScanPage, menuIndex: MenuIndex): boolean {
  return cache.get(menuIndex)?.has(page) ?? false;
}
