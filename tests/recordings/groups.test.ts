import { afterAll, expect, test } from "vitest";

import { GROUP_IDS } from "@skyglint/api/catalog/groups";

import { startTestServer } from "../support/server";
import { RECORDINGS } from "./folders";

const server = await startTestServer({
  recordings: RECORDINGS,
  jobs: ["object-facts", "transmitters", "catalog"],
});
afterAll(() => server.stop());

const { objects } = (await server.api.get("/catalog")).body;

function listMembers(id) {
  return objects.noradId.filter((_, row) => objects.groups[row].includes(id));
}

test.each(GROUP_IDS)("%s has members", (id) => {
  expect(listMembers(id).length).toBeGreaterThan(5);
});

test.each([
  ["gps", 80],
  ["starlink", 11_135],
  ["stations", 17],
])("%s has %i members", (id, count) => {
  expect(listMembers(id)).toHaveLength(count);
});

test.each([
  ["Intelsat 10-02", 28358, ["geostationary"]],
  ["Tiangong, whose FM radio is the crew's,", 48274, ["stations", "brightest"]],
  ["QO-100, whose transponders are listed as FM,", 43700, ["geostationary", "amateur_linear"]],
  ["SO-50", 27607, ["amateur_fm"]],
  ["RS-44", 44909, ["amateur_linear"]],
  ["Hubble", 20580, ["brightest", "science"]],
  ["Meteor-M2 3", 57166, ["weather"]],
])("%s (%i) is in %j", (_, noradId, groups) => {
  expect(objects.groups[objects.noradId.indexOf(noradId)]).toEqual(groups);
});

test("only the Starlinks of the last two launches are brighter than magnitude 5", () => {
  const launchDates = objects.launchDate.filter(
    (_, row) => objects.groups[row].includes("starlink") && objects.standardMagnitude[row] < 5,
  );
  expect(new Set(launchDates)).toEqual(new Set(["2026-12-21", "2026-12-26"]));
});
