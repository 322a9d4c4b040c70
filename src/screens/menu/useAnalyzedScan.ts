import { useEffect, useMemo, useState } from 'react';
import { analyzeMenuScan, type AnalyzedScan } from '../../domain/menuScan/analyzeMenuScan';
import { useStores } from '../../hooks/useStores';

type AnalyzedScanState = { status: 'loading' | 'failed' | 'deleted' } | { status: 'ready'; scan: AnalyzedScan };

/** Call it in an `observer` component. */
export function useAnalyzedScan(scanId: string): AnalyzedScanState {
  const { contentStore, menuScanStore } = useStores();
  const { dictionary } = contentStore;
  const pages = menuScanStore.getPages(scanId);
  const isDeleted = !menuScanStore.scans.some(scan => scan.id === scanId);
  const [failedScanId, setFailedScanId] = useState<string | null>(null);

  useEffect(() => {
    menuScanStore.loadPages(scanId).catch(() => setFailedScanId(scanId));
  }, [menuScanStore, scanId]);

  return useMemo(() => {
    if (isDeleted) {
      return { status: 'deleted' };
    }
    if (dictionary.status === 'ready' && pages) {
      return { status: 'ready', scan: analyzeMenuScan(pages, dictionary.menuIndex) };
    }
    return { status: dictionary.status === 'failed' || failedScanId === scanId ? 'failed' : 'loading' };
  }, [isDeleted, dictionary, pages, failedScanId, scanId]);
}
