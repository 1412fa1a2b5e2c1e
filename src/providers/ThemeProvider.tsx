import { NavigationBar } from "expo-navigation-bar";
import { hideAsync as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { useColorScheme } from "react-native";

import { useServices } from "@/hooks/useServices";
import { useSettings } from "@/hooks/useSettings";
import { COLORS, ColorSchemeContext } from "@/themes";

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { setNativeTheme } = useServices();
  const { theme } = useSettings();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? systemScheme : theme;
  const barContentStyle = scheme === "dark" ? "light" : "dark";

  useEffect(() => setNativeTheme(theme), [setNativeTheme, theme]);

  useEffect(() => {
    // The root view shows during start-up, rotation and screen transitions.
    void setBackgroundColorAsync(COLORS[scheme].background).finally(hideSplashScreen);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      {children}
    </ColorSchemeContext>
  );
}
