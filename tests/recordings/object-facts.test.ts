import { afterAll, expect, test } from "vitest";

import { readRecording } from "@skyglint/dev/feeds/source";

import { startTestServer } from "../support/server";
import { RECORDINGS } from "./folders";

const server = await startTestServer({
  recordings: RECORDINGS,
  now: (await readRecording({ folder: RECORDINGS }, "recorded-at.txt")).trim(),
  jobs: ["catalog", "object-facts", "past-launches"],
});
afterAll(() => server.stop());

const read = async (path) => (await server.api.get(path)).body;
const { objects, summaries } = await read("/catalog");

test.each([
  [25544, "International Space Station", /^A crewed laboratory/],
  [20580, "Hubble Space Telescope", /^A telescope/],
  [43017, "AO-91", "An amateur radio satellite run by AMSAT."],
  [44714, "Starlink 1008", "An internet satellite run by SpaceX."],
  [49398, "NanoDragon", /^A communications satellite .*Vietnam/],
  [100057, "Soyuz MS-29", "A crew spacecraft run by Roscosmos."],
  [16182, "Zenit-2 rocket stage", "A spent stage of the rocket that launched Cosmos 1697 in 1985."],
  [25545, "Proton rocket stage", "that launched the International Space Station in 1998."],
  [29740, "Fengyun 1C debris", "which broke up in an anti-satellite test in 2007."],
])("%i is called %s, and its sentence has %s", async (noradId, displayName, summary) => {
  const object = await read(`/objects/${noradId}`);
  expect(object.displayName).toBe(displayName);
  expect(object.summary).toMatch(summary);
});

test("nine payloads in ten have a purpose and an operator", async () => {
  const { rows } = await server.context.db.$client.query(
    `select avg((purpose is not null and operator is not null)::int)::float as share
    from objects where type = 'payload' and in_orbit`,
  );
  expect(rows[0].share).toBeGreaterThan(0.9);
});

test("no name keeps the catalog's jargon or GCAT's doubts", () => {
  expect(
    objects.displayName.filter((name) => /R\/B|\bDEB\b|OBJECT|\bSL-\d|\?|^$/.test(name)),
  ).toEqual([]);
});

test("every summary is one whole sentence", () => {
  const flaw = /^[^A-Z]|[^.]$|\.\.| {2}|[?\\]|null|undefined/;
  expect(summaries.filter((summary) => flaw.test(summary))).toEqual([]);
});

test.each([
  ["1957-001", "Sputnik 1"],
  ["1961-012", "Vostok 1"],
  ["1969-059", "Apollo 11"],
  ["1981-034", "STS-1 (Columbia)"],
  ["2021-006", "Transporter-1"],
  ["2026-297", "Starlink Group 15-21"],
])("the launch %s is called %s", async (id, name) => {
  expect((await read(`/launches/${id}`)).name).toBe(name);
});

test.each([
  ["Delta II", 155],
  ["Titan IV", 39],
  ["Ariane V", 117],
  ["Falcon 9 Block 5", 658],
  ["Energia", 2],
])("a search for %s finds %i launches", async (vehicle, total) => {
  expect((await read(`/launches?${new URLSearchParams({ vehicle })}`)).total).toBe(total);
});
