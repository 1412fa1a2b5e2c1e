import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { COLORS, type Colors, type ColorScheme } from "./colors";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}

/** Builds a style sheet once for each color scheme, and returns the hook that picks one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
