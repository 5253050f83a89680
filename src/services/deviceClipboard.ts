import NativeClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

import { ClipboardLimitError } from './ClipboardLimitError';
import type { Clipboard } from './types';

/**
 * Android sends a clip through a 1 MB Binder buffer that the whole process shares, at up to 3 bytes
 * per UTF-16 code unit. The library discards the exception, so an oversized clip fails silently.
 */
export const MAX_ANDROID_TEXT_LENGTH = 200_000;

/** Write-only: reading the clipboard raises the iOS paste prompt. */
export const deviceClipboard: Clipboard = {
  async copy(text) {
    if (Platform.OS === 'android' && text.length > MAX_ANDROID_TEXT_LENGTH) {
      throw new ClipboardLimitError(
        `text.length must be at most ${MAX_ANDROID_TEXT_LENGTH} on Android, received ${text.length}`
      );
    }
    NativeClipboard.setString(text);
  },
};
