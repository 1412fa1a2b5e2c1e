import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { NotoSansMono_400Regular } from "@expo-google-fonts/noto-sans-mono/400Regular";
import { NotoSansMono_700Bold } from "@expo-google-fonts/noto-sans-mono/700Bold";
import type { TextStyle } from "react-native";

export const FONTS = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
  mono: "NotoSansMono-Regular",
  monoBold: "NotoSansMono-Bold",
} as const;

export const FONT_FILES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.medium]: Inter_500Medium,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  [FONTS.mono]: NotoSansMono_400Regular,
  [FONTS.monoBold]: NotoSansMono_700Bold,
};

/** The width of every Noto Sans Mono character, as a fraction of the font size. */
export const MONO_ADVANCE_EM = 0.6;

/** How far the system text size enlarges text in bars and controls that cannot grow. */
export const MAX_FIXED_CONTROL_FONT_SCALE = 1.2;

export const TEXT_VARIANTS = {
  largeTitle: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 41, letterSpacing: -1 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  headline: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  controlStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
