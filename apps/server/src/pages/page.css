/* The app's dark theme. */
:root {
  color-scheme: dark;
  --ground: #060912;
  --surface: #0f1422;
  --ink: #eef1f7;
  --muted: #94a0b8;
  --edge: #ffffff0f;
  --glint: #f2d98d;
  --danger: #ff8178;
}

* {
  box-sizing: border-box;
}

body {
  max-width: 30rem;
  margin: 0 auto;
  padding: 32px 16px;
  background: var(--ground);
  color: var(--ink);
  font:
    1rem / 1.5 "DM Sans",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
h1 {
  font-family: "DM Serif Display", Georgia, serif;
  font-weight: normal;
}

header {
  color: var(--glint);
  font-size: 1.25rem;
}

h1 {
  margin: 32px 0 12px;
  font-size: 1.875rem;
  line-height: 1.2;
}

p {
  margin: 12px 0;
  color: var(--muted);
}

strong {
  color: var(--ink);
  font-weight: normal;
}

a {
  display: inline-block;
  padding: 10px 0;
  color: var(--glint);
}

section {
  margin: 24px 0;
  padding: 4px 16px;
  border: 1px solid var(--edge);
  border-radius: 12px;
  background: var(--surface);
  font-size: 0.875rem;
}

ul {
  margin: 12px 0;
  padding-left: 20px;
}

form {
  display: grid;
  gap: 8px;
  margin: 24px 0 12px;
}

label {
  font-size: 0.875rem;
}

input,
button {
  width: 100%;
  min-height: 48px;
  padding: 0 16px;
  border-radius: 12px;
  font: inherit;
}

input {
  border: 1px solid color-mix(in srgb, var(--muted) 60%, var(--ground));
  background: var(--surface);
  color: inherit;
}

button {
  margin-top: 8px;
  border: 0;
  background: var(--glint);
  color: var(--ground);
  cursor: pointer;
}

button.danger {
  background: var(--danger);
}

button:active {
  opacity: 0.8;
}

:focus-visible {
  outline: 2px solid var(--glint);
  outline-offset: 2px;
}

[aria-invalid="true"] {
  border-color: var(--danger);
}

[role="alert"] {
  margin: 0;
  color: var(--danger);
  font-size: 0.875rem;
}
