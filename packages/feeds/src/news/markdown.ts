import { compact } from "es-toolkit";
import TurndownService from "turndown";

import { Line, toWebUrl } from "./article";

/** Turndown leaves `<` alone, with which plain text could spell a link such as `<tel:112>`. */
export function escapeMarkdown(text: string): string {
  return TurndownService.prototype.escape(text).replaceAll("<", "\\<");
}

/** A bracket or a backslash would end the address early. */
function toDestination(url: string): string {
  return url.replaceAll("(", "%28").replaceAll(")", "%29").replaceAll("\\", "%5C");
}

/** A mark that follows a line break would not close, so trailing breaks go outside it. */
function enclose(content: string, mark: string): string {
  const text = content.trimEnd();
  return text ? mark + text.trimStart() + mark + content.slice(text.length) : content;
}

function createConverter(): TurndownService {
  const converter = new TurndownService({ headingStyle: "atx", bulletListMarker: "-" });
  converter.escape = escapeMarkdown;
  return converter
    .addRule("bold", { filter: ["strong", "b"], replacement: (content) => enclose(content, "**") })
    .addRule("italic", { filter: ["em", "i"], replacement: (content) => enclose(content, "*") })
    .addRule("captions", {
      filter: (node) => node.matches("figcaption") && !node.matches("figcaption figcaption"),
      replacement(content) {
        const captionAndCredit = compact(content.split("\n").map((line) => line.trim()));
        return `\n\n${enclose(captionAndCredit.join(" · "), "_")}\n\n`;
      },
    });
}

/** Keeps only http and https links and images, and no raw HTML. */
export function toMarkdown(
  html: string,
  pageUrl: string,
  isUnwanted: TurndownService.FilterFunction,
): string {
  const converter = createConverter();
  converter.addRule("links", {
    filter: "a",
    replacement(content, node) {
      const url = toWebUrl(node.getAttribute("href"), pageUrl);
      const isOneLineOfText = content.trim() !== "" && !content.includes("\n");
      return url && isOneLineOfText ? `[${content}](${toDestination(url)})` : content;
    },
  });
  converter.addRule("images", {
    filter: "img",
    replacement(_content, node) {
      const url = toWebUrl(node.getAttribute("src"), pageUrl);
      const alt = escapeMarkdown(Line.parse(node.getAttribute("alt") ?? ""));
      return url ? `\n\n![${alt}](${toDestination(url)})\n\n` : "";
    },
  });
  // A rule, since `remove` gives way to the built-in rules. The rule added last is tried first.
  converter.addRule("unwanted", { filter: isUnwanted, replacement: () => "" });

  return converter.turndown(html);
}

export function findFirstImageUrl(markdown: string): string | null {
  return /^!\[.*\]\((https?:\S+)\)$/m.exec(markdown)?.[1] ?? null;
}
