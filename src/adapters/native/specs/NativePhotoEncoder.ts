import { TurboModuleRegistry, type TurboModule } from 'react-native';

type ImageSize = { width: number; height: number };

export interface Spec extends TurboModule {
  /**
   * Writes the pixels of the `file://` image `sourceUri` to `outputPath`: upright, at most 16 megapixels, and with no
   * metadata. Resolves to the output's size in pixels, or to null when `sourceUri` is not a readable image.
   */
  writeUprightJpeg(sourceUri: string, outputPath: string): Promise<ImageSize | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PhotoEncoder');
