import NativeClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from './types';

/** Write-only: reading the clipboard raises the iOS paste prompt. */
export const deviceClipboard: Clipboard = {
  copy: async text => NativeClipboard.setString(text),
};
