import { Keyboard } from 'react-native';

/** Without `keyboardShouldPersistTaps`, the first tap on a control only closes the keyboard. */
export const VERTICAL_SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  indicatorStyle: 'white',
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: () => Keyboard.dismiss(),
} as const;
