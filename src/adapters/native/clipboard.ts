import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../../services/Clipboard';

export const clipboard: Clipboard = {
  async readText() {
    const text = await SystemClipboard.getString();
    // On Android the library returns the string 'null' for a clip that holds no text, such as an image.
    return text === 'null' ? '' : text;
  },
  writeText: text => SystemClipboard.setString(text),
};
