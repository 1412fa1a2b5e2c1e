import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

/** In points: a status bar, a title bar, a keyboard toolbar and three lines of text. */
const MIN_HEIGHT_ABOVE_KEYBOARD = 210;

/** False while the keyboard leaves too little height for a title bar, as on a phone in landscape. */
export function useIsTitleBarVisible(): boolean {
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return height - keyboardHeight >= MIN_HEIGHT_ABOVE_KEYBOARD;
}
