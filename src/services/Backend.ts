import type { ContentManifest } from '../domain/content/contentPack';
import type { LiveInfo } from '../domain/liveInfo/liveInfo';

/** The online features. Every method rejects on any failure. */
export interface Backend {
  liveInfoProvider: LiveInfoProvider;
  contentPackProvider: ContentPackProvider;
  translator: Translator;
}

export interface LiveInfoProvider {
  fetchLiveInfo(cityId: string): Promise<LiveInfo>;
}

export interface ContentPackProvider {
  fetchManifest(): Promise<ContentManifest>;
  /** Resolves with the pack's JSON text, not yet validated. `fraction` rises from 0 to 1 in whole percents. */
  downloadPack(manifest: ContentManifest, onProgress: (fraction: number) => void): Promise<string>;
}

export interface Translator {
  /** Machine translation from Chinese to English. */
  translateText(text: string): Promise<string>;
}
