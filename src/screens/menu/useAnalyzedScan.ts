import { useEffect, useMemo, useReducer, useState } from 'react';
import type { MenuIndex } from '../../domain/menu/buildMenuIndex';
import { analyzeMenuScan, type AnalyzedScan } from '../../domain/menuScan/analyzeMenuScan';
import type { MenuScanPage } from '../../domain/menuScan/menuScan';
import { getPageAnalysis, hasPageAnalysis } from '../../domain/menuScan/pageAnalysisCache';
import { useStores } from '../../hooks/useStores';

type AnalyzedScanState = { status: 'loading' | 'failed' | 'deleted' } | { status: 'ready'; scan: AnalyzedScan };

/** Call it in an `observer` component. */
export function useAnalyzedScan(scanId: string): AnalyzedScanState {
  const { contentStore, menuScanStore } = useStores();
  const { dictionary } = contentStore;
  const menuIndex = dictionary.status === 'ready' ? dictionary.menuIndex : undefined;
  const scan = useIncrementalAnalysis(menuScanStore.getPages(scanId), menuIndex);
  const [failedScanId, setFailedScanId] = useState<string | null>(null);

  useEffect(() => {
    menuScanStore.loadPages(scanId).catch(() => setFailedScanId(scanId));
  }, [menuScanStore, scanId]);

  if (!menuScanStore.scans.some(({ id }) => id === scanId)) {
    return { status: 'deleted' };
  }
  if (scan) {
    return { status: 'ready', scan };
  }
  return { status: dictionary.status === 'failed' || failedScanId === scanId ? 'failed' : 'loading' };
}

/** Analyses one page a task, and the last one during the render, so a long scan never blocks a tap. */
function useIncrementalAnalysis(
  pages: MenuScanPage[] | undefined,
  menuIndex: MenuIndex | undefined,
): AnalyzedScan | null {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const nextPage = menuIndex && pages?.slice(0, -1).find(page => !hasPageAnalysis(page, menuIndex));

  useEffect(() => {
    if (!menuIndex || !nextPage) {
      return;
    }
    const timer = setTimeout(() => {
      getPageAnalysis(nextPage, menuIndex);
      requestRender();
    }, 0);
    return () => clearTimeout(timer);
  }, [nextPage, menuIndex]);

  return useMemo(
    () => (pages && menuIndex && !nextPage ? analyzeMenuScan(pages, menuIndex) : null),
    [pages, menuIndex, nextPage],
  );
}
