import SystemClipboard from '@react-native-clipboard/clipboard';

import type {Clipboard} from '@/services/Clipboard';

export const clipboard: Clipboard = {
  async getText() {
    const text = await SystemClipboard.getString();
    // Android returns the string 'null' for an item without text, such as a copied image.
    return text === 'null' ? '' : text;
  },
  setText: text => SystemClipboard.setString(text),
};
