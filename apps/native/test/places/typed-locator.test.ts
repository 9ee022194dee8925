import { expect, test } from "vitest";

import { TypedLocator } from "@/lib/places/typed-locator";

test.each(["IO91wm", "io91WM", " IO 91 wm\n", "IO91-wm", "\u202aIO91wm\u202c", "ＩＯ９１ｗｍ"])(
  "%j is IO91wm",
  (text) => {
    expect(TypedLocator.parse(text)).toBe("IO91wm");
  },
);

test.each(["IO91", "IO91wm41", "IO91wm41xa"])("%s is a locator too", (text) => {
  expect(TypedLocator.parse(text)).toBe(text);
});

test.each([
  ["AS00aa", "Character 2 must be from A to R."],
  ["I091wm", "Character 2 must be from A to R."],
  ["IO9lwm", "Character 4 must be from 0 to 9."],
  ["IO91wz", "Character 6 must be from A to X."],
  ["IO91w", "A locator has 4, 6, 8 or 10 characters."],
  [" ", "Enter a locator, such as IO91wm."],
])("%j is refused: %s", (text, message) => {
  expect(TypedLocator.safeParse(text).error.issues).toMatchObject([{ message }]);
});
