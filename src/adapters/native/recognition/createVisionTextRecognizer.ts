import type { TextRecognizer } from '../../../services/TextRecognizer';
import type { Spec as VisionModule } from '../specs/NativeVisionIOS';

export function createVisionTextRecognizer(visionModule: VisionModule): TextRecognizer {
  return {
    async recognizeLines(photoUri) {
      const page = await visionModule.recognizeText(photoUri);
      return page ? { status: 'recognized', page } : { status: 'unreadableFile' };
    },
  };
}
