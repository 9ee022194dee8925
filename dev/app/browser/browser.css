:root {
  color-scheme: dark;
  background: black;
}

/* A phone has no scroll bars, and the app's fields show their own focus. */
* {
  scrollbar-width: none;
}
input {
  outline: none;
}

/* react-native-web ignores `thumbColor` on a switch that is on. */
div:has(+ input[role="switch"]:checked) {
  background-color: var(--color-glint) !important;
}

/*
 * A covered screen keeps its layout, as on a phone. The web's stack takes it away, and a list whose
 * rows measure nothing draws every one of them.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

.phone {
  width: 390px;
  height: min(844px, 100% - 32px);
  margin: auto;
  border-radius: 20px;
  outline: 6px solid #252528;
}

/* This and the handle lie in the screen's gutters, clear of every control. */
.data-mark {
  position: fixed;
  top: 45%;
  right: 2px;
  color: goldenrod;
  font: 9px/11px system-ui;
  writing-mode: vertical-rl;
  pointer-events: none;
}

.panel-handle {
  position: fixed;
  top: 45%;
  left: 0;
  padding: 8px 1px;
  border: 0;
  border-radius: 0 6px 6px 0;
  background: #333c;
  font: 9px/11px system-ui;
  writing-mode: vertical-rl;
  cursor: pointer;
}

.panel {
  margin: auto;
  padding: 16px 20px;
  border: 0;
  border-radius: 16px;
  background: #252528;
  font: 14px/32px system-ui;
}
.panel label {
  display: block;
}
