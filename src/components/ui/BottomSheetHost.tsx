import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

const useOpenSheetCount = create(() => 0);

/** Hides the host's screens from TalkBack while the caller is mounted. */
export function useHideScreensFromTalkBack(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

/** Draws every `BottomSheet` above `children`. */
export function BottomSheetHost({ children }: PropsWithChildren): ReactElement {
  const hasOpenSheet = useOpenSheetCount((count) => count > 0);
  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        importantForAccessibility={hasOpenSheet ? "no-hide-descendants" : "auto"}
        style={styles.screens}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
