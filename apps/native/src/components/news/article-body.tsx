import IconPhotoOff from "@tabler/icons-react-native/IconPhotoOff";
import { type ReactNode, useState } from "react";
import { StyleSheet, Text, type TextStyle } from "react-native";
import MarkdownView, { type ASTNode, type RenderRules } from "react-native-markdown-display";

import { Banner } from "@/components/ui/banner";
import { Picture } from "@/components/ui/picture";
import { InlineLink } from "@/components/ui/pressable";
import { type Colours, useColours } from "@/hooks/use-colours";
import { useOpenLink } from "@/hooks/use-navigation";
import { FONTS, MAX_FONT_SCALE } from "@/lib/fonts";

const RULES: RenderRules = {
  link: renderLink,
  blocklink: renderLink,
  // The library's own rule spreads a `key` into its image, which React 19 refuses.
  image: ({ key, attributes }) => (
    <ArticlePicture key={key} url={attributes.src} label={attributes.alt} />
  ),
  text: ({ key, content }, _children, parents, styles, inheritedStyle) => (
    <Text key={key} style={[inheritedStyle, parents.some(isCaption) && styles.caption]}>
      {content}
    </Text>
  ),
  textgroup: ({ key }, children, [parent]) => (
    <Text
      key={key}
      role={parent?.type.startsWith("heading") ? "heading" : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className="max-w-full"
    >
      {children}
    </Text>
  ),
};

/** Replaces every colour of the library's own styles, which are made for a white page. */
function createMarkdownStyles(colours: Colours): Record<string, TextStyle> {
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

/** Takes the shape of its picture once that has loaded. */
function ArticlePicture({ url, label }: { url: string; label?: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(16 / 9);
  const [hasFailed, setHasFailed] = useState(false);

  // The caption below needs something to refer to.
  if (hasFailed) {
    return (
      <Banner
        icon={IconPhotoOff}
        message="A picture did not load."
        action={{ label: "Try again", onPress: () => setHasFailed(false) }}
        className="w-full"
      />
    );
  }
  return (
    <Picture
      url={url}
      label={label}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setHasFailed(true)}
      className="border-continuous w-full rounded-xl"
      style={{ aspectRatio }}
    />
  );
}

/** The library's own links would open any scheme. */
function BodyLink({ url, children }: { url: string; children: ReactNode }): ReactNode {
  const openLink = useOpenLink();
  return <InlineLink onPress={() => openLink(url)}>{children}</InlineLink>;
}

function renderLink({ key, attributes }: ASTNode, children: ReactNode): ReactNode {
  return (
    <BodyLink key={key} url={attributes.href}>
      {children}
    </BodyLink>
  );
}

/** The server puts a picture's caption between underscores, and other emphasis between stars. */
function isCaption({ markup }: ASTNode): boolean {
  return markup === "_";
}

export function ArticleBody({ markdown }: { markdown: string }): ReactNode {
  const colours = useColours();
  const styles = createMarkdownStyles(colours);
  return (
    <MarkdownView rules={RULES} style={styles}>
      {markdown}
    </MarkdownView>
  );
}
