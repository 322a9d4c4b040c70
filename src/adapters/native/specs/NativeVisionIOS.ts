import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen cannot import types, so this repeats the shape of RecognizedPage.
type VisionPage = {
  width: number;
  height: number;
  lines: { text: string; frame: { left: number; top: number; width: number; height: number } }[];
};

export interface Spec extends TurboModule {
  /** Resolves to null when `photoUri` is not a readable image. */
  recognizeText(photoUri: string): Promise<VisionPage | null>;
  /** A binary payload is ''. Rejects when `photoUri` is not a readable image. */
  decodeQrCodes(photoUri: string): Promise<string[]>;
}

// Null on Android, for which codegen skips a module whose name ends in IOS.
export default TurboModuleRegistry.get<Spec>('VisionIOS');
