import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { nanoid } from 'nanoid/non-secure';
import type { TextRecognizer } from '../../../services/TextRecognizer';
import NativePhotoEncoder from '../specs/NativePhotoEncoder';
import { deleteIfExists } from '../storage/deleteIfExists';
import { getFileUri } from '../storage/getFileUri';

export const mlKitTextRecognizer: TextRecognizer = {
  // ML Kit does not report the size of the image that its frames refer to, so it reads an upright copy of known size.
  async recognizeLines(photoUri) {
    const uprightPath = `${TemporaryDirectoryPath}/${nanoid()}.jpg`;
    try {
      const size = await NativePhotoEncoder.writeUprightJpeg(photoUri, uprightPath);
      if (!size) {
        return { status: 'unreadableFile' };
      }
      const { blocks } = await TextRecognition.recognize(getFileUri(uprightPath), TextRecognitionScript.CHINESE);
      const lines = blocks.flatMap(block => block.lines).map(({ text, frame }) => ({ text, frame }));
      return { status: 'recognized', page: { ...size, lines } };
    } finally {
      await deleteIfExists(uprightPath);
    }
  },
};
