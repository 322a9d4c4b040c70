import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { MenuScanRepository } from '../database/MenuScanRepository';
import { createId } from '../domain/createId';
import type { RecognizedPage } from '../domain/menu/recognizedPage';
import {
  MAX_PAGE_COUNT,
  pastedMenuSchema,
  type MenuScan,
  type MenuScanPage,
  type PhotoFailure,
  type PhotoFailureReason,
} from '../domain/menuScan/menuScan';
import type { Services } from '../services/Services';
import { deletePhotos, saveWithPhotos } from './photoFiles';

interface ScanOptions {
  /** The scan to add pages to. A new scan by default. */
  scanId?: string;
  onProgress?: (photoIndex: number) => void;
  /** Aborting rejects the scan and saves nothing. */
  signal?: AbortSignal;
}

interface ScanOutcome {
  /** Null when no photo became a page. */
  scanId: string | null;
  failures: PhotoFailure[];
}

export class MenuScanStore {
  /** Newest first. */
  scans: readonly MenuScan[] = [];
  /** Pages load on demand, because their lines are large. */
  private readonly pagesByScanId = observable.map<string, MenuScanPage[]>([], { deep: false });

  constructor(
    private readonly repository: MenuScanRepository,
    private readonly services: Pick<Services, 'clock' | 'photoStorage' | 'textRecognizer'>,
  ) {
    makeObservable(this, { scans: observableRef });
  }

  /** Undefined until `loadPages` resolves. */
  getPages(scanId: string): MenuScanPage[] | undefined {
    return this.pagesByScanId.get(scanId);
  }

  async loadScans(): Promise<void> {
    const scans = await this.repository.listScans();
    runInAction(() => (this.scans = scans));
  }

  async loadPages(scanId: string): Promise<MenuScanPage[]> {
    const pages = this.getPages(scanId) ?? (await this.repository.listPages(scanId));
    runInAction(() => this.pagesByScanId.set(scanId, pages));
    return pages;
  }

  async scanPhotos(photoUris: readonly string[], options: ScanOptions = {}): Promise<ScanOutcome> {
    const { scanId = createId(), onProgress, signal } = options;
    const freePageCount = MAX_PAGE_COUNT - (await this.loadPages(scanId)).length;
    const recognizedPhotos: { uri: string; page: RecognizedPage }[] = [];
    const failures: PhotoFailure[] = [];

    for (const [photoIndex, uri] of photoUris.entries()) {
      onProgress?.(photoIndex);
      const result = recognizedPhotos.length < freePageCount ? await this.recognizePhoto(uri) : 'pageLimit';
      signal?.throwIfAborted();
      if (typeof result === 'string') {
        failures.push({ photoNumber: photoIndex + 1, reason: result });
      } else {
        recognizedPhotos.push({ uri, page: result });
      }
    }
    if (recognizedPhotos.length === 0) {
      return { scanId: null, failures };
    }

    const uris = recognizedPhotos.map(photo => photo.uri);
    await saveWithPhotos(this.services.photoStorage, uris, fileNames => {
      signal?.throwIfAborted();
      const pages = recognizedPhotos.map(({ page }, index) => ({ ...page, photoFileName: fileNames[index] ?? null }));
      return this.appendPages(scanId, pages);
    });
    return { scanId, failures };
  }

  async scanText(scanId: string, pastedText: string): Promise<void> {
    const { text } = pastedMenuSchema.parse({ text: pastedText });
    const lines = text.split(/[\r\n\u2028\u2029]+/).map(lineText => ({ text: lineText }));
    await this.appendPages(scanId, [{ photoFileName: null, width: 0, height: 0, lines }]);
  }

  async deleteScan(scanId: string): Promise<void> {
    const pages = await this.loadPages(scanId);
    await this.repository.deleteScan(scanId);
    runInAction(() => {
      this.scans = this.scans.filter(scan => scan.id !== scanId);
      this.pagesByScanId.delete(scanId);
    });
    await deletePhotos(
      this.services.photoStorage,
      pages.flatMap(page => page.photoFileName ?? []),
    );
  }

  private async recognizePhoto(photoUri: string): Promise<RecognizedPage | PhotoFailureReason> {
    try {
      const result = await this.services.textRecognizer.recognizeLines(photoUri);
      if (result.status === 'unreadableFile') {
        return 'unreadableFile';
      }
      return result.page.lines.some(line => line.text.trim() !== '') ? result.page : 'noText';
    } catch {
      return 'recognizerFailed';
    }
  }

  private async appendPages(scanId: string, pages: readonly MenuScanPage[]): Promise<void> {
    const earlierPages = await this.loadPages(scanId);
    const scan = { id: scanId, createdAt: this.services.clock.getTimestamp() };
    await this.repository.appendPages(scan, pages, earlierPages.length);
    runInAction(() => {
      this.pagesByScanId.set(scanId, [...earlierPages, ...pages]);
      if (earlierPages.length === 0) {
        this.scans = [scan, ...this.scans];
      }
    });
  }
}
