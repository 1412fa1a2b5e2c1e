import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

export function playSelectionHaptic(): void {
  if (Platform.OS === "android") {
    // There `selectionAsync` runs the vibrator, whatever the system's touch feedback setting.
    void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  } else {
    void selectionAsync();
  }
}
