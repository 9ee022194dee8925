import { StyleSheet, type TextStyle } from "react-native";

import type { Colours } from "@/hooks/use-colours";
import { FONTS } from "@/lib/fonts";

/** Replaces every colour of the library's own styles, which are made for a white page. */
export function createMarkdownStyles(colours: Colours): Record<string, TextStyle> {
  const { ink, muted, glint, line, surface } = colours;
  // Our fonts have no bold or italic face, and Android would fall back on the system's for one.
  const emphasis: TextStyle = {
    fontFamily: FONTS.medium,
    fontWeight: "normal",
    fontStyle: "normal",
  };
  const heading = { fontFamily: FONTS.display, fontSize: 20, lineHeight: 28, marginTop: 8 };
  const subheading = { fontFamily: FONTS.medium, fontSize: 16 };
  const code = {
    fontFamily: FONTS.mono,
    fontSize: 14,
    backgroundColor: surface,
    borderColor: line,
  };
  const list = { gap: 8 };
  const marker = { color: glint, marginLeft: 4 };
  return {
    body: { color: ink, fontFamily: FONTS.sans, fontSize: 16, lineHeight: 26, gap: 14 },
    paragraph: { marginTop: 0, marginBottom: 0 },
    heading1: { ...heading, fontSize: 24, lineHeight: 32 },
    heading2: heading,
    heading3: { ...heading, fontSize: 18 },
    heading4: subheading,
    heading5: subheading,
    heading6: subheading,
    strong: emphasis,
    em: emphasis,
    caption: { color: muted, fontFamily: FONTS.sans, fontSize: 14, lineHeight: 20 },
    link: { color: glint },
    blockquote: {
      backgroundColor: surface,
      borderColor: glint,
      borderLeftWidth: 2,
      marginLeft: 0,
      paddingHorizontal: 16,
      paddingVertical: 12,
      gap: 8,
    },
    bullet_list: list,
    ordered_list: list,
    bullet_list_icon: marker,
    ordered_list_icon: marker,
    code_inline: { ...code, borderWidth: 0, padding: 0 },
    code_block: code,
    fence: code,
    table: { borderColor: line },
    tr: { borderColor: line },
    hr: { backgroundColor: line, height: StyleSheet.hairlineWidth },
  };
}
