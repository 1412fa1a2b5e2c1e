import "@/locales";
import { useFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ToastProvider } from "@/components/ui";
import { RootNavigator } from "@/navigation/RootNavigator";
import { AppErrorBoundary } from "@/providers/AppErrorBoundary";
import { ServicesProvider } from "@/providers/ServicesProvider";
import { SessionProvider } from "@/providers/SessionProvider";
import { SettingsProvider } from "@/providers/SettingsProvider";
import { ThemeProvider } from "@/providers/ThemeProvider";
import type { Services } from "@/services/types";
import { FONT_FILES } from "@/themes";

// ThemeProvider hides the splash screen, once the first frame can have the user's theme.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!areFontsLoaded && !fontError) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <SettingsProvider>
              <ThemeProvider>
                <AppErrorBoundary>
                  <ToastProvider>
                    <SessionProvider>
                      <RootNavigator />
                    </SessionProvider>
                  </ToastProvider>
                </AppErrorBoundary>
              </ThemeProvider>
            </SettingsProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
