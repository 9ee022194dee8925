import { screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { DAY_MS } from "@skyglint/astro/time";
import { formatElements } from "@skyglint/dev/feeds/celestrak-csv";
import { steerOverPreviewPlace } from "@skyglint/dev/sample/objects/encounters";
import { drawTrain } from "@skyglint/dev/sample/objects/launches";
import { createRegistry } from "@skyglint/dev/sample/objects/registry";
import { createWellKnownObjects } from "@skyglint/dev/sample/objects/well-known";

import { findCount, pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { SO_50 } from "../support/app/passes";
import { pressButtons } from "../support/app/press";
import { serverForFile } from "../support/app/server";
import { TEST_NOW } from "../support/now";

const NOW_MS = Date.parse(TEST_NOW);
const WELL_KNOWN = createWellKnownObjects();
const LAUNCHED = createRegistry([])(
  drawTrain(NOW_MS - 2 * DAY_MS, 2, range(38_001, 38_007)),
  102_001,
);
const TRAIN = steerOverPreviewPlace(LAUNCHED, NOW_MS).map((object, index) => ({
  ...object,
  temporaryId: 799_500_001 + index,
}));

const so50 = WELL_KNOWN.find(({ noradId }) => noradId === SO_50);
const TERN = formatElements([{ ...so50, noradId: 98_765, name: "TERN" }]);

const server = serverForFile({
  catalog: [so50, ...TRAIN],
  jobs: ["catalog", "early-orbits", "transmitters"],
});

test("a train that is found in Search says when to see it, and shows itself on the Globe", async () => {
  const app = await openApp(server, { route: "/search" });
  await app.user.paste(await screen.findByRole("searchbox"), "line of lights");

  await pressButton(app, /^Starlink train/);
  expect(await screen.findAllByLabelText(/6 lights in a line/)).not.toHaveLength(0);

  await pressButton(app, "Show on the Globe");
  expect(await findCount(6)).toBeOnTheScreen();
});

test("a member with a temporary number says that it is in a train, and has no star", async () => {
  await openApp(server, { route: "/object/799500001" });

  expect(await screen.findByText("One of 6 in the Starlink train")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/to favourites/)).toBeNull();
});

test("pasted elements work in Search, Detail, the planner and by radio, unknown to the server", async () => {
  const urls = [];
  const send = (request, init) => urls.push(request.url) && nodeFetch(request, init);
  const app = await openApp(server, { route: "/own-elements", send });
  await pressButton(app, "Add elements");
  await app.user.paste(await screen.findByLabelText("Elements"), TERN);
  await app.user.paste(screen.getByLabelText(/^Downlink/), "437,25");
  await pressButton(app, "Save");

  await pressButton(app, /^TERN/);
  expect(await screen.findByText("Your elements")).toBeOnTheScreen();
  await app.go("/search");
  await app.user.paste(await screen.findByRole("searchbox"), "98765");
  expect(await screen.findByText(/Your elements/)).toBeOnTheScreen();
  await app.go("/planner");
  await app.user.press((await screen.findAllByRole("button", { name: /^TERN/ }))[0]);
  expect(await screen.findByLabelText(/^Listen on 437\.2/)).toBeOnTheScreen();

  expect(urls.filter((url) => /98765|999000/.test(url))).toEqual([]);
});

test("a faulty file is refused with its line, and what was typed is kept", async () => {
  const app = await openApp(server, { route: "/own-elements/add" });
  const text = jest.fn().mockResolvedValue(TERN.slice(0, -30));
  app.phone.system.pickFile.mockResolvedValue({ name: "tern.csv", size: 400, text });
  await app.user.paste(await screen.findByLabelText("Elements"), "1 98765U");

  await pressButton(app, "Choose a file");
  await screen.findByText("tern.csv");
  await pressButton(app, "Save");
  expect(await screen.findByRole("alert")).toHaveTextContent(/^Line 2 has \d+ columns/);

  await pressButton(app, "Leave out this file");
  expect(screen.getByLabelText("Elements")).toHaveDisplayValue("1 98765U");
});

test("typed elements are discarded only after a question", async () => {
  const app = await openApp(server, { route: "/own-elements/add" });
  await app.user.paste(await screen.findByLabelText("Elements"), "1 98765U");

  await pressButtons(app, "Close", "Cancel");
  expect(screen.getByLabelText("Elements")).toHaveDisplayValue("1 98765U");

  await pressButtons(app, "Close", "Discard");
  await waitFor(() => expect(screen.queryByLabelText("Elements")).toBeNull());
});

test("a file over the limit is refused unread", async () => {
  const app = await openApp(server, { route: "/own-elements/add" });
  const text = jest.fn();
  app.phone.system.pickFile.mockResolvedValue({ name: "film.mp4", size: 2e9, text });

  await pressButton(app, "Choose a file");

  await waitFor(() => expect(screen.getByRole("alert")).toHaveTextContent(/limit of 500 kB/));
  expect(text).not.toHaveBeenCalled();
});
