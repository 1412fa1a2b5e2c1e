export type ColorScheme = "light" | "dark";

const LIGHT_COLORS = {
  background: "#ffffff",
  /** `background` with no opacity, for the clear end of a gradient. */
  backgroundTransparent: "#ffffff00",
  backgroundElevated: "#ffffff",
  controlFill: "#f4f4f5",
  controlThumb: "#ffffff",
  segmentSelected: "#ffffff",
  switchOn: "#34c759",
  labelPrimary: "#1c1917",
  labelSecondary: "#6f6862",
  /** Text and icons on a `labelPrimary`, `accent` or `negative` fill. */
  labelInverse: "#ffffff",
  separator: "#e7e5e4",
  outline: "#c9c5c1",
  accent: "#c9186f",
  accentFill: "#fdeef5",
  positive: "#0b7a70",
  positiveFill: "#e3f8f5",
  negative: "#cf2222",
  shadow: "#1c191714",
  videoBackground: "#000000",
  whiteKey: "#ffffff",
  whiteKeyPressed: "#ffd3e8",
  blackKey: "#1c1917",
  blackKeyPressed: "#f7a8cf",
  keyRoot: "#c9186f",
};

export type ColorName = keyof typeof LIGHT_COLORS;

export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: "#000000",
  backgroundTransparent: "#00000000",
  backgroundElevated: "#1a1a1a",
  controlFill: "#28282a",
  segmentSelected: "#55555a",
  labelPrimary: "#f9fafb",
  labelSecondary: "#9ca3af",
  labelInverse: "#000000",
  separator: "#2c2c2e",
  outline: "#55555a",
  accent: "#ff69b6",
  accentFill: "#38182a",
  positive: "#40e0d0",
  positiveFill: "#0f2f2c",
  negative: "#f87171",
  shadow: "#00000066",
  whiteKey: "#ebebed",
  blackKey: "#0a0a0a",
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
