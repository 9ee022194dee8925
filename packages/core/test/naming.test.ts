import { expect, test } from "vitest";

import { nameObject } from "../src/catalog/naming/name-object";

const OBJECT = {
  type: "payload",
  intlDesignator: "2020-014D",
  owner: "US",
  active: true,
  launchDate: "2020-03-04",
};
const GCAT = { name: "Lark", kind: "payload", altNames: [], isOwnerDefunct: false };

function describe(name, { gcat, ...object } = {}, mainPayload) {
  const sources = { ...OBJECT, name, ...object, gcat: gcat ? { ...GCAT, ...gcat } : null };
  return nameObject(sources, mainPayload && { gcat: null, payloadCount: 1, ...mainPayload });
}

test.each([
  ["ISS (ZARYA)", "International Space Station"],
  ["ISS (NAUKA)", "ISS Nauka module"],
  ["STARLINK-1008", "Starlink 1008"],
  ["ONEWEB-0012", "OneWeb 12"],
  ["HULIANWANG DIGUI-03", "Guowang 3"],
  ["NAVSTAR 99 (USA 999)", "GPS Navstar 99"],
  ["NOAA 99 (JPSS-9)", "NOAA 99"],
  ["SOYUZ-MS 99", "Soyuz MS-99"],
  ["LARKSAT 1C (LO-999)", "LO-999"],
  ["RS-99 & BREEZE-KM R/B", "RS-99"],
  ["SKYLARK-2A", "Skylark-2A"],
  ["OBJECT D", "Object 2020-014D"],
  ["TRANSPORTER-99 OBJECT BA", "Transporter-99 object BA"],
])("without GCAT, the payload %s is called %s", (name, displayName) => {
  expect(describe(name).displayName).toBe(displayName);
});

test.each([
  ["SL-16 R/B", "rocket_body", "Zenit-2 rocket stage"],
  ["SL-12 R/B(AUX MOTOR)", "rocket_body", "Proton rocket motor"],
  ["CZ-4B R/B", "rocket_body", "Long March 4B rocket stage"],
  ["DELTA 2 R/B(2) [PAM-D]", "rocket_body", "Delta II rocket stage"],
  ["NEWCOMER-1 R/B", "rocket_body", "Newcomer-1 rocket stage"],
  ["GOES 99 AKM", "rocket_body", "GOES 99 rocket motor"],
  ["FENGYUN 1C DEB", "debris", "Fengyun 1C debris"],
  ["ARIANE 5 DEB [SYLDA]", "debris", "Ariane 5 rocket debris"],
])("%s, a %s, is called %s", (name, type, displayName) => {
  expect(describe(name, { type }).displayName).toBe(displayName);
});

test("a name takes its letter case from GCAT", () => {
  expect(describe("LARKSAT 2", { gcat: { name: "LarkSat-2" } }).displayName).toBe("LarkSat 2");
});

test("a renamed satellite keeps the catalog's name", () => {
  expect(describe("SWIFT 5 (LARK 2)", { gcat: { name: "Lark 2" } }).displayName).toBe("Swift 5");
});

test("an amateur satellite goes by the number that GCAT knows", () => {
  expect(describe("LARKSAT", { gcat: { altNames: ["LO-999"] } }).displayName).toBe("LO-999");
});

test("a stop-gap gives way to GCAT's name", () => {
  expect(describe("OBJECT D", { gcat: { name: "NanoLark" } }).displayName).toBe("NanoLark");
});

test("a stop-gap does not give way to a guess", () => {
  expect(describe("OBJECT D", { gcat: { name: "NanoLark?" } })).toMatchObject({
    displayName: "Object 2020-014D",
    summary: "An unidentified object from a launch in 2020.",
  });
});

test.each([
  ["ISS (ZARYA)", "payload", "ISS"],
  ["STARLINK-1008", "payload", null],
  ["TRANSPORTER-99 OBJECT BA", "payload", "Transporter-99 BA"],
  ["CZ-4B R/B", "rocket_body", "Long March 4B stage"],
  ["TITAN 3C TRANSTAGE DEB", "debris", "Titan IIIC debris"],
])("%s, a %s, has the short name %s", (name, type, shortName) => {
  expect(describe(name, { type }).shortName).toBe(shortName);
});

test("a working satellite's sentence says what it is for and who runs it", () => {
  const gcat = { category: "MET/COM", ownerName: "Lark Space Agency", massKg: 90, spanM: 3 };
  expect(describe("LARK", { gcat })).toMatchObject({
    summary: "A weather satellite run by the Lark Space Agency.",
    purpose: "Weather",
    operator: "Lark Space Agency",
    massKg: 90,
    spanM: 3,
  });
});

test.each([
  ["is not working", { active: false }, {}],
  ["has outlived its owner", {}, { isOwnerDefunct: true }],
])("nobody is said to run a satellite that %s", (_, object, facts) => {
  const gcat = { category: "COM", ownerName: "Larkcom", ...facts };
  expect(describe("LARK", { ...object, gcat }).summary).toBe(
    "A communications satellite launched in 2020 for Larkcom.",
  );
});

test("a purpose that GCAT doubts is given as probable", () => {
  expect(describe("LARK", { gcat: { category: "IMG?", ownerName: "Larkcom" } })).toMatchObject({
    summary: "Probably an imaging satellite run by Larkcom.",
    purpose: "Imaging (probably)",
  });
});

test("a new member of a known family has its purpose and operator without GCAT", () => {
  expect(describe("KUIPER-09001").summary).toBe("An internet satellite run by Amazon.");
});

test("any other satellite that GCAT lacks has its year and country, and no operator", () => {
  expect(describe("LARK")).toMatchObject({
    summary: "A satellite launched in 2020 for the United States.",
    purpose: null,
    operator: null,
  });
});

test("a satellite that GCAT takes for a stage does not get the stage's mass", () => {
  expect(describe("LARK", { gcat: { kind: "stage", massKg: 700 } }).massKg).toBeNull();
});

test.each([
  [{ name: "COSMOS 9001" }, "A spent stage of the rocket that launched Cosmos 9001 in 2020."],
  [
    { name: "HST", payloadCount: 3 },
    "A spent stage of the rocket that launched the Hubble Space Telescope and 2 more in 2020.",
  ],
  [{ name: "OBJECT A" }, "A spent stage of a rocket launched in 2020."],
  [undefined, "A spent stage of a rocket launched in 2020."],
])("a stage that launched %j says so", (mainPayload, summary) => {
  expect(describe("SL-16 R/B", { type: "rocket_body" }, mainPayload).summary).toBe(summary);
});

const COLLISION = { kind: "fragment", subtype: "I", separationYear: 2024 };

test.each([
  ["SKYLARK 3 DEB", undefined, "A piece of debris from Skylark 3."],
  ["SKYLARK 3 DEB", COLLISION, "A fragment of Skylark 3, which was in a collision in 2024."],
  ["SKYLARK 3 DEB", { ...COLLISION, name: "deb Skylark?" }, "A piece of debris from Skylark 3."],
  ["SKYLARK 3 DEB", { kind: "part", subtype: "F" }, "A discarded cover from Skylark 3."],
  ["H-2A DEB", undefined, "A piece of debris from an H-IIA launch in 2020."],
  [
    "CZ-6A DEB",
    { ...COLLISION, subtype: "P" },
    "A fragment of a Long March 6A rocket stage that broke up in 2024.",
  ],
])("%s with the facts %j says what it came from", (name, gcat, summary) => {
  expect(describe(name, { type: "debris", gcat }).summary).toBe(summary);
});
