import { expect, test } from "vitest";

import { parseObjects } from "../src/gcat/objects";
import { parseOrganisations } from "../src/gcat/organisations";

const OBJECT = {
  JCAT: "S45001   ",
  Satcat: "45001",
  Type: "P      R  M ",
  Name: "Lark 1",
  Parent: "A09001",
  SDate: "2020 Mar  4 1928?",
  Owner: "LARK/SWIFT",
  Mass: "  260.5",
  DryMass: "  200",
  Span: " 9.0",
  AltNames: "LO-999,Lark FM1:P",
};
const ORGANISATION = {
  Code: "LARK",
  UCode: "LARK",
  StateCode: "N",
  Class: "B",
  TStop: "-",
  Name: "Lerke Rom AS",
  Parent: "-",
  ShortEName: "-",
  EName: "-",
};
const NORWAY = { ...ORGANISATION, Code: "N", ShortEName: "Norway" };

function formatTable(...rows) {
  const lines = rows.map((row) => Object.values(row).join("\t"));
  return [`#${Object.keys(rows[0]).join("\t")}`, ...lines].join("\n");
}

async function readObject(change) {
  return (await parseObjects(formatTable({ ...OBJECT, ...change }))).rows[0];
}

async function readOrganisation(change) {
  return (await parseOrganisations(formatTable({ ...ORGANISATION, ...change }, NORWAY))).rows[0];
}

test("a payload has its names, first owner, mass and span", async () => {
  expect(await readObject()).toMatchObject({
    noradId: 45001,
    isIdentified: true,
    kind: "payload",
    altNames: ["LO-999"],
    ownerCode: "LARK",
    massKg: 260.5,
    spanM: 9,
  });
});

test("a stage weighs what it does empty", async () => {
  expect((await readObject({ Type: "R2" })).massKg).toBe(200);
});

test("a mass or a span of 0 is unknown", async () => {
  expect(await readObject({ Mass: "0", Span: "0.0" })).toMatchObject({ massKg: null, spanM: null });
});

test("a fragment has its cause and year", async () => {
  expect(await readObject({ Type: "D  I" })).toMatchObject({
    subtype: "I",
    separationYear: 2020,
  });
});

test("a row with no catalog number is not identified", async () => {
  expect((await readObject({ Satcat: "NNA" })).isIdentified).toBe(false);
});

test.each([
  [{}, "Lerke Rom (Norway)"],
  [{ EName: "Lark Space (Lark) Co. Ltd., Oslo" }, "Lark Space (Norway)"],
  [{ EName: "Norwegian Lark Agency" }, "Norwegian Lark Agency"],
  [{ Name: "Soci\\'et\\'e Alouette" }, "Societe Alouette (Norway)"],
  [{ Parent: "NASA" }, "NASA"],
  [{ StateCode: "SU", Class: "D" }, "Soviet military"],
])("an organisation with %j is called %s", async (change, name) => {
  expect((await readOrganisation(change)).name).toBe(name);
});

test("an organisation with an end date is defunct", async () => {
  expect((await readOrganisation({ TStop: "2006 Jul" })).isDefunct).toBe(true);
});
