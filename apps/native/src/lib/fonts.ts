import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_500Medium } from "@expo-google-fonts/dm-sans/500Medium";
import { DMSerifDisplay_400Regular } from "@expo-google-fonts/dm-serif-display/400Regular";
import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";

/** The families of global.css, for what takes no class name: SVG text, headers, the calendar. */
export const FONTS = {
  sans: "DMSans-Regular",
  medium: "DMSans-Medium",
  display: "DMSerifDisplay-Regular",
  mono: "GeistMono-Regular",
} as const;

export const FONT_FILES = {
  [FONTS.sans]: DMSans_400Regular,
  [FONTS.medium]: DMSans_500Medium,
  [FONTS.display]: DMSerifDisplay_400Regular,
  [FONTS.mono]: GeistMono_400Regular,
};

/** Text and icons grow with the system's text size, up to this. */
export const MAX_FONT_SCALE = 1.5;
