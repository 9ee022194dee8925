import { type ReactNode, useMemo } from "react";
import { Text } from "react-native";
import MarkdownView, { type ASTNode, type RenderRules } from "react-native-markdown-display";

import { useColours } from "@/hooks/use-colours";
import { useOpenLink } from "@/hooks/use-navigation";
import { MAX_FONT_SCALE } from "@/lib/fonts";

import { ArticlePicture } from "./article-picture";
import { createMarkdownStyles } from "./markdown-styles";

/** The library's own links would open any scheme. */
function BodyLink({ url, children }: { url: string; children: ReactNode }): ReactNode {
  const openLink = useOpenLink();
  return (
    <Text role="link" onPress={() => openLink(url)}>
      {children}
    </Text>
  );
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

export function ArticleBody({ markdown }: { markdown: string }): ReactNode {
  const colours = useColours();
  const styles = useMemo(() => createMarkdownStyles(colours), [colours]);
  return (
    <MarkdownView rules={RULES} style={styles}>
      {markdown}
    </MarkdownView>
  );
}
