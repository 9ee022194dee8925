import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { html, raw } from "hono/html";

export type Html = ReturnType<typeof html>;

/** Pages inline their styles and fonts, and run no script. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; form-action 'self'";

function embedFont(family: string, file: string): string {
  const bytes = readFileSync(createRequire(import.meta.url).resolve(file), "base64");
  return `@font-face { font-family: "${family}"; src: url(data:font/woff2;base64,${bytes}); }`;
}

const STYLE = [
  embedFont("DM Sans", "@fontsource/dm-sans/files/dm-sans-latin-400-normal.woff2"),
  embedFont(
    "DM Serif Display",
    "@fontsource/dm-serif-display/files/dm-serif-display-latin-400-normal.woff2",
  ),
  readFileSync(new URL("page.css", import.meta.url), "utf8"),
].join("\n");

export function renderPage(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title} · Skyglint</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <header>Skyglint</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}
