import { expect, test } from "vitest";

import { formatLibraryPage } from "@skyglint/dev/feeds/launch-library";
import { toLaunchId } from "@skyglint/dev/sample/launches/schedule";

import { ISS, SO_50 } from "../support/catalog";
import { hoursOn, startWithPlayer } from "../support/notifications";

const subscriptions = [{ kind: "new_object", enabled: true }];

function arrival(noradId, name, intlDesignator) {
  return { ...SO_50, noradId, name, intlDesignator, launchDate: "2027-01-02" };
}

const TRAIN = [..."ABCDE"].map((piece, index) =>
  arrival(102_001 + index, `TERN ${piece}`, `2027-001${piece}`),
);
const LONER = arrival(102_010, "PETREL", "2027-002A");

test("the first import announces nothing", async () => {
  const server = await startWithPlayer({ objects: [ISS, LONER], subscriptions });
  expect(await server.announce()).toEqual([]);
});

test("an import's new objects are grouped by launch", async () => {
  const server = await startWithPlayer({ subscriptions });
  await server.reimport([ISS, ...TRAIN, LONER]);
  expect(await server.announce()).toEqual([
    {
      title: "5 new objects in the catalog",
      body: "TERN A, TERN B, TERN C and 2 more, from launch 2027-001.",
      url: "/object/102001",
    },
    {
      title: "A new object in the catalog",
      body: "Petrel, from launch 2027-002.",
      url: "/object/102010",
    },
  ]);
});

test("a group opens its launch when that is known", async () => {
  const server = await startWithPlayer({ subscriptions });
  const launch = {
    name: "Tern 1",
    date: hoursOn(-20),
    status: "success",
    designatorPrefix: "2027-001",
  };
  server.feeds.script({
    path: "/launch-library/launches/upcoming",
    body: formatLibraryPage([launch]),
  });
  await server.runJob("upcoming-launches");
  await server.reimport([ISS, ...TRAIN]);
  expect(await server.announce()).toMatchObject([{ url: `/launch/${toLaunchId("Tern 1")}` }]);
});

test("a satellite released from the ISS is not said to be from its launch", async () => {
  const server = await startWithPlayer({ subscriptions });
  await server.reimport([ISS, arrival(102_020, "LARK", "1998-067ZA")]);
  expect(await server.announce()).toMatchObject([{ body: "LARK, released in orbit." }]);
});

test("a later import announces only what it adds", async () => {
  const server = await startWithPlayer({ subscriptions });
  await server.reimport([ISS, ...TRAIN.slice(0, 4)]);
  await server.announce();
  await server.reimport([ISS, ...TRAIN]);
  expect(await server.announce()).toMatchObject([{ body: "TERN E, from launch 2027-001." }]);
});

test("an object whose designator is corrected is not announced again", async () => {
  const server = await startWithPlayer({ subscriptions });
  await server.reimport([ISS, LONER]);
  await server.announce();
  await server.reimport([ISS, { ...LONER, intlDesignator: "2027-003A" }]);
  expect(await server.announce(8)).toEqual([]);
});

test("new objects are not announced until a player chooses them", async () => {
  const server = await startWithPlayer();
  await server.reimport([ISS, LONER]);
  expect(await server.announce()).toEqual([]);
});

test("after a day an object is no longer news", async () => {
  const server = await startWithPlayer({ subscriptions });
  await server.reimport([ISS, LONER]);
  expect(await server.announce(25)).toEqual([]);
});
