import { set } from "es-toolkit/compat";
import fc from "fast-check";

const ODD_NUMBERS = [
  0,
  1,
  -1,
  0.5,
  90,
  -180,
  360,
  999_999_999,
  2 ** 31,
  2 ** 53,
  1e21,
  1e308,
  -1e308,
  5e-324,
  Infinity,
  -Infinity,
  NaN,
];

const ODD_DATES = [
  "2027-02-30",
  "0000-01-01",
  "9999-12-31",
  "2027-02-30T25:61:00Z",
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59.999-23:59",
  "+275760-09-13T00:00:00Z",
];

const ODD_TEXTS = [
  ["", " ", "\0", "\r\n", "\ud800", "\udc00", "\u202e", "İ", "🛰"],
  ["%", "%00", "%ED%A0%80", "_", "\\", "'", '"', ",", "(", "<", "&#0;", "&#xD800;"],
  ["__proto__", "constructor", "9".repeat(400), "x".repeat(5000)],
].flat();

const otherType = fc.constantFrom(null, true, 7, "7", [], [null], {});

const oddNumber = fc.oneof({ arbitrary: fc.constantFrom(...ODD_NUMBERS), weight: 4 }, fc.double());

const oddText = fc.oneof(
  { arbitrary: fc.constantFrom(...ODD_TEXTS), weight: 5 },
  fc.constantFrom(...ODD_DATES),
  oddNumber.map(String),
  fc.string({ unit: "binary" }),
);

/** Odd text in place of this text, or in the middle or at the end of it. */
export function oddTextFor(text) {
  const middle = text.length / 2;
  return fc.oneof(
    { arbitrary: oddText, weight: 2 },
    oddText.map((odd) => text.slice(0, middle) + odd + text.slice(middle)),
    oddText.map((odd) => text + odd),
  );
}

/** Mostly of the value's own type, since another would seldom get past validation. */
export function oddValueFor(value) {
  const sameType = typeof value === "string" ? oddTextFor(value) : oddNumber;
  return fc.oneof({ arbitrary: sameType, weight: 9 }, otherType);
}

/** What breaks PostgreSQL most often. Every field is sent these, whatever the seed draws. */
export function listUsualSuspects(value) {
  return typeof value === "string" ? [`${value}\0`, `${value}\ud800`] : [2 ** 31, Infinity];
}

export function withChanges(value, changes) {
  const copy = structuredClone(value);
  for (const { place, odd } of changes) set(copy, place, structuredClone(odd));
  return copy;
}

/** JSON has no word for infinity, but a number can be written that is read as one. */
export function toOddJson(value) {
  const marked = JSON.stringify(value, (_, held) =>
    held === Infinity || held === -Infinity ? `<${held}>` : held,
  );
  return marked?.replace(/"<(-?)Infinity>"/g, (_, sign) => `${sign}1e999`);
}
