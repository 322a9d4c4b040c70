import type { ContentManifest, ContentPack } from '../domain/content/contentPack';

/** The content pack that ships in the app. The content build has already validated it. */
export interface BundledContent {
  manifest: ContentManifest;
  loadPack(): Promise<ContentPack>;
}
