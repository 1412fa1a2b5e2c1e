import { selectionAsync } from "expo-haptics";

export function playSelectionHaptic(): void {
  void selectionAsync();
}
