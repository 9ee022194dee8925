import { randomUUID } from "node:crypto";

import { countBy, omit, range } from "es-toolkit";
import { afterAll, beforeEach, expect, test } from "vitest";

import { NO_FILTERS } from "@skyglint/api/catalog/filters";
import { createSampleCatalog } from "@skyglint/dev/sample/catalog";
import { TEST_NOW } from "@skyglint/tests/support/now";
import { createPlayer } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

const A_THOUSAND_IDS = range(200_000, 201_000);

const sample = createSampleCatalog(new Date(TEST_NOW), "small");
const copies = A_THOUSAND_IDS.map((noradId) => ({ ...sample[0], noradId }));
const server = await startTestServer({ jobs: ["catalog"], catalog: [...sample, ...copies] });
afterAll(() => server.stop());

let api;
beforeEach(async () => {
  ({ api } = await createPlayer(server));
});

function buildPreset(changes) {
  const id = randomUUID();
  return { ...NO_FILTERS, id, name: id, ...changes };
}

function putPreset(preset) {
  return api.put(`/me/presets/${preset.id}`, preset);
}

async function read(list) {
  return (await api.get(`/me/${list}`)).body[list];
}

async function merge(items) {
  return (await api.post("/me/merge", { favourites: [], presets: [], ...items })).body;
}

test("favourites are listed once each, in the order in which they were added", async () => {
  for (const noradId of [101840, 25544, 101840]) await api.put(`/me/favourites/${noradId}`);
  expect(await read("favourites")).toEqual([101840, 25544]);
});

test("removing a favourite is safe to repeat", async () => {
  await merge({ favourites: [25544, 20580] });
  await api.delete("/me/favourites/25544");

  expect((await api.delete("/me/favourites/25544")).status).toBe(204);
  expect(await read("favourites")).toEqual([20580]);
});

test("an unknown object cannot be a favourite", async () => {
  expect((await api.put("/me/favourites/999999")).body).toEqual({
    code: "not_found",
    message: "The catalog has no object 999999.",
  });
});

test("favourites stop at a thousand, even when they are added together", async () => {
  await merge({ favourites: A_THOUSAND_IDS.slice(1) });
  const replies = await Promise.all([5, 20580, 25544].map((id) => api.put(`/me/favourites/${id}`)));
  expect(countBy(replies, (reply) => reply.status)).toEqual({ 204: 1, 409: 2 });
});

test("a preset comes back as it was saved", async () => {
  const preset = buildPreset({
    name: '100% "low" 🛰',
    groups: ["starlink", "from_a_newer_app"],
    types: ["debris", "rocket_body"],
    activeOnly: true,
    addedWithinDays: 30,
    altMinKm: 0,
    altMaxKm: 2000,
    owners: ["US", 'a,"b"}', "NULL"],
  });
  await putPreset(preset);
  expect(await read("presets")).toEqual([preset]);
});

test("a preset from release 0.1.0, which sends no groups, is saved with none", async () => {
  const preset = buildPreset();
  await putPreset(omit(preset, ["groups"]));
  expect(await read("presets")).toEqual([preset]);
});

test("saving a preset again replaces it in place", async () => {
  const [first, second] = [buildPreset({ altMinKm: 300 }), buildPreset()];
  const changed = { ...first, name: "Renamed", altMinKm: null };
  for (const preset of [first, second, changed]) await putPreset(preset);
  expect(await read("presets")).toEqual([changed, second]);
});

test("deleting a preset is safe to repeat", async () => {
  const preset = buildPreset();
  await putPreset(preset);
  await api.delete(`/me/presets/${preset.id}`);

  expect((await api.delete(`/me/presets/${preset.id}`)).status).toBe(204);
  expect(await read("presets")).toEqual([]);
});

test("a preset is refused at another preset's address", async () => {
  expect((await api.put(`/me/presets/${randomUUID()}`, buildPreset())).status).toBe(400);
});

test("presets stop at fifty, even when they are saved together", async () => {
  const replies = await Promise.all(range(53).map(() => putPreset(buildPreset())));
  expect(countBy(replies, (reply) => reply.status)).toEqual({ 204: 50, 409: 3 });
});

test("a full account can still change a preset", async () => {
  const { presets } = await merge({ presets: range(50).map(() => buildPreset()) });
  expect((await putPreset({ ...presets[0], name: "Renamed" })).status).toBe(204);
});

test("a merge adds the guest's items and changes none of the account's", async () => {
  const [own, guests] = [buildPreset(), buildPreset({ name: "From the guest" })];
  await merge({ favourites: [25544], presets: [own] });

  const merged = await merge({
    favourites: [48274, 25544, 5, 5],
    presets: [guests, { ...own, name: "Stale" }],
  });

  expect(merged).toEqual({ favourites: [25544, 48274, 5], presets: [own, guests], leftOut: 0 });
});

test("a merge numbers a preset whose name the account already has, and only once", async () => {
  await putPreset(buildPreset({ name: "Low" }));
  const guests = buildPreset({ name: "low", altMaxKm: 500 });

  await merge({ presets: [guests] });
  const { presets } = await merge({ presets: [guests] });

  expect(presets).toMatchObject([{ name: "Low" }, { ...guests, name: "low (2)" }]);
});

test("a merge does not copy a preset that has the same name and filters", async () => {
  const own = buildPreset({ name: "Low" });
  await putPreset(own);
  expect(await merge({ presets: [buildPreset({ name: "Low" })] })).toMatchObject({
    presets: [own],
    leftOut: 0,
  });
});

test("presets that phones save under one name are numbered, within the longest name", async () => {
  const start = "x".repeat(35);
  await Promise.all(range(3).map(() => putPreset(buildPreset({ name: `${start}🛰` }))));

  const names = (await read("presets")).map(({ name }) => name);
  expect(names).toEqual([`${start}🛰`, `${start} (2)`, `${start} (3)`]);
});

test("a merge takes what it can, and counts the rest", async () => {
  await merge({ favourites: A_THOUSAND_IDS.slice(1), presets: range(50).map(() => buildPreset()) });

  const merged = await merge({ favourites: [999_999, 25544, 20580], presets: [buildPreset()] });

  expect(merged.favourites.at(-1)).toBe(25544);
  expect(merged.leftOut).toBe(3);
});
