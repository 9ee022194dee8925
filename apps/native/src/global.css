@import "tailwindcss";
@import "uniwind";

@theme {
  /* Android cannot pick a weight within a loaded font, so `font-medium` is a family of its own. */
  --font-weight-*: initial;
  --font-sans: "DMSans-Regular";
  --font-medium: "DMSans-Medium";
  --font-display: "DMSerifDisplay-Regular";
  --font-mono: "GeistMono-Regular";
}

@layer theme {
  :root {
    @variant dark {
      --color-ground: #060912;
      --color-surface: #0f1422;
      --color-raised: #1a2133;
      --color-ink: #eef1f7;
      --color-muted: #94a0b8;
      --color-edge: #ffffff0f;
      --color-line: #ffffff1f;
      --color-glint: #f2d98d;
      --color-on-glint: #1c1604;
      --color-good: #6fd6a3;
      --color-warning: #f5b455;
      --color-danger: #ff8178;
      --color-payload: #56b4e9;
      --color-rocket-body: #e69f00;
      --color-debris: #cc79a7;
      --color-unknown: #a3a9b5;
    }

    @variant night {
      --color-ground: #000000;
      --color-surface: #100000;
      --color-raised: #1e0101;
      --color-ink: #ff4433;
      --color-muted: #ee2418;
      --color-edge: #ff000024;
      --color-line: #ff000040;
      --color-glint: #ff5541;
      --color-on-glint: #000000;
      --color-good: #ff4433;
      --color-warning: #ff4433;
      --color-danger: #ff5541;
      --color-payload: #ff4433;
      --color-rocket-body: #d42014;
      --color-debris: #a5120b;
      --color-unknown: #7a0c07;
    }

    /* Root never chooses this theme, but Uniwind demands that it name every colour. */
    @variant light {
      --color-ground: transparent;
      --color-surface: transparent;
      --color-raised: transparent;
      --color-ink: transparent;
      --color-muted: transparent;
      --color-edge: transparent;
      --color-line: transparent;
      --color-glint: transparent;
      --color-on-glint: transparent;
      --color-good: transparent;
      --color-warning: transparent;
      --color-danger: transparent;
      --color-payload: transparent;
      --color-rocket-body: transparent;
      --color-debris: transparent;
      --color-unknown: transparent;
    }
  }
}
