import { compile } from "html-to-text";

const convert = compile({
  wordwrap: false,
  selectors: [
    { selector: "a", options: { ignoreHref: true } },
    { selector: "img", format: "skip" },
    // Commons' templates repeat their text in a hidden element, for machines.
    { selector: '[style*="display: none"]', format: "skip" },
    { selector: '[style*="display:none"]', format: "skip" },
  ],
});

/** The words of a piece of HTML, on one line. */
export function toPlainText(html: string): string {
  return convert(html).replace(/\s+/g, " ").trim();
}
