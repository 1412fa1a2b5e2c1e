import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { TextInputProps } from "react-native";

/**
 * The props with which the only TextInput of a `BottomSheet` keeps the sheet above the keyboard.
 * The library's `BottomSheetTextInput` does the same, but throws on blur under react-native-web.
 */
export function useBottomSheetInputProps(): Pick<TextInputProps, "onFocus" | "onBlur"> {
  const { animatedKeyboardState } = useBottomSheetInternal();

  function setKeyboardTarget(target: number | undefined): void {
    animatedKeyboardState.set((state) => ({ ...state, target }));
  }

  return {
    onFocus: (event) => setKeyboardTarget(event.nativeEvent.target),
    onBlur: () => setKeyboardTarget(undefined),
  };
}
