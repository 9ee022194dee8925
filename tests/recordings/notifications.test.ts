import { afterAll, expect, test } from "vitest";

import { createPlayer } from "../support/players";
import { startTestServer } from "../support/server";
import { RECORDINGS } from "./folders";

const server = await startTestServer({
  recordings: RECORDINGS,
  jobs: ["catalog", "conjunctions", "upcoming-launches"],
});
afterAll(() => server.stop());

test("a favourite of 40275 gets exactly one push, for its 0.500 km approach to 48213", async () => {
  const player = await createPlayer(server);
  await player.api.put("/me/favourites/40275");

  for (const time of ["2027-01-02T21:00Z", "2027-01-02T21:01Z", "2027-01-03T00:01Z"]) {
    server.clock.holdAt(new Date(time));
    expect(await server.runJob("events")).toBe("succeeded");
  }

  expect(server.push.sent).toMatchObject([{ userId: player.id }]);
  const id = server.push.sent[0].payload.url.replace("/conjunction/", "");
  const { missKm, primaryId, secondaryId } = (await server.api.get(`/conjunctions/${id}`)).body;
  expect({ missKm, pair: [primaryId, secondaryId].toSorted() }).toEqual({
    missKm: 0.5,
    pair: [40275, 48213],
  });
});

test("a favourite of Hubble gets one push, for its 125 m approach", async () => {
  const player = await createPlayer(server);
  await player.api.put("/me/favourites/20580");

  await server.runJob("events");

  expect(server.push.sent.filter(({ userId }) => userId === player.id)).toMatchObject([
    { payload: { body: expect.stringContaining("125 m") } },
  ]);
});
