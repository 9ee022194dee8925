import { expect, test } from "vitest";

import { startOwnServer } from "@skyglint/tests/support/own-server";

test.each([
  ["transmitters", 43017, "AO-91"],
  ["descriptions", 20580, "Hubble Space Telescope"],
])("the %s job's name for %i reaches phones in a delta", async (job, noradId, name) => {
  const server = await startOwnServer({ jobs: ["catalog"] });
  const { cursor } = (await server.api.get("/catalog")).body;
  await server.runJob(job);

  const { replacement, objects } = (await server.api.get(`/catalog?since=${cursor}`)).body;
  expect(replacement).toBe(false);
  expect(objects.otherNames[objects.noradId.indexOf(noradId)]).toContain(name);
});

test.each([
  ["transmitters", "descriptions"],
  ["descriptions", "transmitters"],
])("names from the %s job outlast the %s job", async (first, second) => {
  const server = await startOwnServer({ jobs: ["catalog", first, second] });
  const { otherNames } = (await server.api.get("/objects/25544")).body;
  expect(otherNames).toEqual(expect.arrayContaining(["NA1SS", "International Space Station"]));
});

test.each([
  ["Hubble_(telescope)", ["Hubble"]],
  ["List_of_space_telescopes", []],
])("the article %s gives the names %j", async (title, names) => {
  const server = await startOwnServer({ jobs: ["catalog"] });
  const item = {
    scn: { value: "20580" },
    article: { value: `https://en.wikipedia.org/wiki/${title}` },
  };
  server.feeds.script({
    path: "/wikimedia/wikidata",
    body: JSON.stringify({ results: { bindings: [item] } }),
  });
  await server.runJob("descriptions");
  expect((await server.api.get("/objects/20580")).body.otherNames).toEqual(names);
});
