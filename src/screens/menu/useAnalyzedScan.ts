import { useEffect, useMemo, useState } from 'react';
import { analyzeMenuScan, type AnalyzedScan } from '../../domain/menuScan/analyzeMenuScan';
import { useStores } from '../../hooks/useStores';

type AnalyzedScanState = { status: 'loading' | 'failed' } | { status: 'ready'; scan: AnalyzedScan };

/** Call it in an `observer` component. */
export function useAnalyzedScan(scanId: string): AnalyzedScanState {
  const { contentStore, menuScanStore } = useStores();
  const { dictionary } = contentStore;
  const pages = menuScanStore.getPages(scanId);
  const [failedScanId, setFailedScanId] = useState<string | null>(null);

  useEffect(() => {
    menuScanStore.loadPages(scanId).catch(() => setFailedScanId(scanId));
  }, [menuScanStore, scanId]);

  return useMemo(() => {
    if (dictionary.status === 'ready' && pages) {
      return { status: 'ready', scan: analyzeMenuScan(pages, dictionary.menuIndex) };
    }
    return { status: dictionary.status === 'failed' || failedScanId === scanId ? 'failed' : 'loading' };
  }, [dictionary, pages, failedScanId, scanId]);
}
