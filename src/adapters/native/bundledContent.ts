import manifest from '../../../generated/content/manifest.json';
import type { ContentPack } from '../../domain/content/contentPack';
import type { BundledContent } from '../../services/BundledContent';

export const bundledContent: BundledContent = {
  manifest,
  // Metro evaluates a module at its first `require`, so a start with content installed never builds the pack object.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  loadPack: () => Promise.resolve(require('../../../generated/content/pack.json') as ContentPack),
};
