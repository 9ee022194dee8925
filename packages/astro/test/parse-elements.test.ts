import { attempt } from "es-toolkit";
import fc from "fast-check";
import { twoline2satrec } from "satellite.js";
import { describe, expect, test } from "vitest";

import { ElementsError } from "../src/elements/element-set";
import { MAX_TEXT_LENGTH, parseElementSets } from "../src/elements/parse";
import { createOrbit } from "../src/orbit/orbit";

const SEEDED = { seed: 1957, numRuns: 200 };

function addChecksum(line) {
  const values = [...line].map((character) => (character === "-" ? 1 : Number(character) || 0));
  return line + (values.reduce((sum, value) => sum + value) % 10);
}

const LINE_1 = addChecksum("1 98765U 27001C   27002.50000000  .00006000  00000-0 -12103-3 0  999");
const LINE_2 = addChecksum("2 98765  51.6329  38.9552 0006358 190.6818   9.4037 15.50093012   12");
const TLE = `TERN-1\n${LINE_1}\n${LINE_2}`;
const TERN = {
  name: "TERN-1",
  noradId: 98765,
  intlDesignator: "2027-001C",
  elements: {
    epochMs: Date.parse("2027-01-02T12:00:00Z"),
    meanMotion: 15.50093012,
    eccentricity: 0.0006358,
    inclination: 51.6329,
    raan: 38.9552,
    argPerigee: 190.6818,
    meanAnomaly: 9.4037,
    bstar: -1.2103e-4,
  },
};

function toOmm({ name, noradId, intlDesignator, elements }) {
  return {
    OBJECT_NAME: name,
    OBJECT_ID: intlDesignator,
    EPOCH: new Date(elements.epochMs).toISOString().replace("Z", "000"),
    MEAN_MOTION: elements.meanMotion,
    ECCENTRICITY: elements.eccentricity,
    INCLINATION: elements.inclination,
    RA_OF_ASC_NODE: elements.raan,
    ARG_OF_PERICENTER: elements.argPerigee,
    MEAN_ANOMALY: elements.meanAnomaly,
    NORAD_CAT_ID: noradId,
    BSTAR: elements.bstar,
    MEAN_MOTION_DDOT: 0,
  };
}

function toCsv(sets) {
  const rows = sets.map(toOmm);
  return [Object.keys(rows[0]), ...rows.map(Object.values)].join("\n");
}

const toJson = (sets) => JSON.stringify(sets.map(toOmm), null, 2);
const eachLine = (change) => (text) => text.split("\n").map(change).join("\n");

const digits = (min, max, width, pad = "0") =>
  fc.integer({ min, max }).map((value) => String(value).padStart(width, pad));
const angle = (maxDeg) =>
  fc.integer({ min: 0, max: maxDeg * 1e4 }).map((value) => (value / 1e4).toFixed(4).padStart(8));
const joined = (...parts) =>
  fc
    .tuple(...parts.map((part) => (typeof part === "string" ? fc.constant(part) : part)))
    .map((texts) => texts.join(""));

const FRACTION = digits(0, 99_999_999, 8);
const SIGN = fc.constantFrom(" ", "-");

/** Its lines, with every field in its columns. */
const anyTle = fc
  .record({
    name: fc.constantFrom([], ["ISS (ZARYA)"], ["0 OBJECT A"], ["Es'hail 2"], ["CZ-6A R/B     "]),
    number: joined(fc.constantFrom(..."0279AHJNPZ"), digits(1, 9999, 4)),
    designator: fc.constantFrom("98067A  ", "26297ABC", "        "),
    epoch: joined(digits(0, 99, 2), digits(1, 365, 3), ".", FRACTION),
    rate: joined(SIGN, ".", FRACTION),
    drag: joined(SIGN, digits(1, 99_999, 5), "-", digits(0, 9, 1)),
    serial: digits(0, 9999, 4, " "),
    plane: joined(angle(180), " ", angle(359)),
    shape: joined(digits(0, 7_000_000, 7), " ", angle(359), " ", angle(359)),
    motion: joined(digits(1, 16, 2, " "), ".", FRACTION, digits(0, 99_999, 5, " ")),
  })
  .map(({ name, number, designator, epoch, rate, drag, serial, plane, shape, motion }) =>
    name.concat(
      addChecksum(`1 ${number}U ${designator} ${epoch} ${rate}  00000+0 ${drag} 0 ${serial}`),
      addChecksum(`2 ${number} ${plane} ${shape} ${motion}`),
    ),
  );

const anyTles = fc
  .array(anyTle, { minLength: 1, maxLength: 3 })
  .map((all) => all.flat().join("\n"));

const anyCleanText = fc.oneof(
  anyTles,
  anyTles.map((text) => toCsv(parseElementSets(text))),
  anyTles.map((text) => toJson(parseElementSets(text))),
);

/** In an order in which they could happen to one text. */
const anyManglings = fc.subarray([
  (text) => text.replace(/ +/g, " "),
  (text) => text.replaceAll("-", "–"),
  (text) => `“${text}”`,
  (text) => `[code]${text}[/code]`,
  (text) => `Hi all,\nwe heard 1 3U cubesat, 2 times, on 437.5 MHz. Try these\n${text}\n73, Jo`,
  eachLine((line) => `> > ${line} `),
  (text) => text.replaceAll(" ", "\u00a0"),
  (text) => text.replaceAll("\n", "\n\n"),
  (text) => text.replaceAll("\n", "\r\n"),
  (text) => text.replace(/\r?\n/g, "\r"),
  (text) => `\ufeff${text}`,
]);

describe("for any elements", () => {
  test("a TLE gives the orbit that satellite.js reads from its columns", () => {
    const property = fc.property(anyTle, (lines) => {
      const { satrec } = createOrbit(parseElementSets(lines.join("\n"))[0].elements);
      const expected = twoline2satrec(...lines.slice(-2));
      for (const field of ["jdsatepoch", "no", "ecco", "inclo", "nodeo", "argpo", "mo", "bstar"]) {
        expect(satrec[field]).toBeCloseTo(expected[field], field === "jdsatepoch" ? 7 : 12);
      }
    });
    fc.assert(property, SEEDED);
  });

  test.each([
    ["CSV", toCsv],
    ["JSON", toJson],
  ])("%s gives the same as TLEs", (_, format) => {
    const property = fc.property(anyTles, (text) => {
      const sets = parseElementSets(text);
      expect(parseElementSets(format(sets))).toEqual(sets);
    });
    fc.assert(property, SEEDED);
  });

  test("text from a forum or a mail reads the same as clean text", () => {
    const property = fc.property(anyCleanText, anyManglings, (text, manglings) => {
      const mangled = manglings.reduce((result, mangle) => mangle(result), text);
      expect(parseElementSets(mangled)).toEqual(parseElementSets(text));
    });
    fc.assert(property, SEEDED);
  });

  test("a TLE with any one digit changed is refused", () => {
    const change = fc.integer({ min: 1, max: 9 });
    const property = fc.property(anyTle, fc.nat(), change, (lines, place, added) => {
      const text = lines.slice(-2).join("\n");
      const places = [...text.matchAll(/\d/g)];
      const { index } = places[place % places.length];
      const digit = (Number(text[index]) + added) % 10;
      const changed = text.slice(0, index) + digit + text.slice(index + 1);
      expect(() => parseElementSets(changed)).toThrow(/line [12]/i);
    });
    fc.assert(property, SEEDED);
  });

  test("a text that is cut short is refused, or gives only sets that it had", () => {
    const property = fc.property(anyCleanText, fc.nat(), (text, length) => {
      const [error, sets] = attempt(() => parseElementSets(text.slice(0, length % text.length)));
      const expected = sets
        ? parseElementSets(text).slice(0, sets.length)
        : expect.any(ElementsError);
      expect(sets ?? error).toEqual(expected);
    });
    fc.assert(property, SEEDED);
  });
});

test.each([
  ["three lines", TLE],
  ["lines that each stand in quote marks", eachLine((line) => `"${line}"`)(TLE)],
  ["lines that a chat has run together", TLE.replaceAll("\n", " ")],
  ["a line that a mail has wrapped", TLE.replace("9.4037 ", "9.4037\n> ")],
  ["a spreadsheet's CSV", toCsv([TERN]).replaceAll(",", ";").replaceAll(".", ",")],
  ["JSON that repeats the set as a TLE", JSON.stringify({ ...toOmm(TERN), LINE_1, LINE_2 })],
])("it reads %s", (_, text) => {
  expect(parseElementSets(text)).toEqual([TERN]);
});

test.each([
  ["A0000", 100_000],
  ["J1234", 181_234],
  ["Z9999", 339_999],
])("Alpha-5's %s is %i, which also names a set of two lines", (field, noradId) => {
  const lines = [LINE_1, LINE_2].map((line) =>
    addChecksum(line.slice(0, -1).replace("98765", field)),
  );
  expect(parseElementSets(lines.join("\n"))).toMatchObject([
    { noradId, name: `Object ${noradId}` },
  ]);
});

test.each([
  [TLE.replace("51.6329", "51.6328"), "Line 3, the second line of a TLE, has a wrong checksum"],
  [TLE.replace(" 00000-0", ""), "Line 2, the first line of a TLE, is cut short or damaged"],
  [`${TLE}\nPETREL\n${LINE_1}`, "second line is missing after line 5"],
  [`PETREL\n${LINE_2}\n${TLE}`, "first line is missing before line 2"],
  [TLE.replace("2 98765", "2 98756"), "Line 3 is of another object than line 2"],
  [toCsv([TERN]).slice(0, -5), "Line 2 has 11 columns, but its header has 12"],
  [toCsv([TERN]).replace("2027-01-02T", "02/01/2027 "), "EPOCH on line 2 must be a time such as"],
  [toCsv([TERN]).replace("51.6329", "516.329"), "on line 2 have an impossible inclination"],
  [toJson([TERN]).replace("BSTAR", "DRAG"), "on line 2 lack BSTAR"],
  ["Has anyone heard it yet?", "No elements were found"],
])("refusal %# names the cause", (text, message) => {
  expect(() => parseElementSets(text)).toThrow(message);
});

test("a text over the limit is refused, with the limit", () => {
  expect(parseElementSets(TLE.padEnd(MAX_TEXT_LENGTH))).toEqual([TERN]);
  expect(() => parseElementSets(TLE.padEnd(MAX_TEXT_LENGTH + 1))).toThrow("500 kB");
});
