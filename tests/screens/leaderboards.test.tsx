import { screen } from "@testing-library/react-native";

import { befriend, createScorer } from "../support/app/account";
import { pressButton } from "../support/app/globe";
import { scrollDownTo } from "../support/app/lists";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog"] });
const players = {};

const PAGE_SIZE = 50;

beforeAll(async () => {
  for (const [handle, points] of Object.entries({
    ada: 300,
    bob: 200,
    cat: 200,
    dee: 90,
    last: 10,
  })) {
    players[handle] = await createScorer(server, points, handle);
  }
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => createScorer(server, 50)));
});

const openBoard = (options) => openApp(server, { route: "/profile/leaderboards", ...options });
const chooseScope = ({ user }, name) => user.press(screen.getByRole("tab", { name }));

async function readRows() {
  const rows = await screen.findAllByLabelText(/^Rank \d+,/);
  return rows.map(({ props }) => props.accessibilityLabel);
}

test("a guest reads the global board, where equal points share a rank", async () => {
  await openBoard();

  expect((await readRows()).slice(0, 4).sort()).toEqual([
    "Rank 1, ada, 300 points",
    "Rank 2, bob, 200 points",
    "Rank 2, cat, 200 points",
    "Rank 4, dee, 90 points",
  ]);
});

test("a player's own rank is pinned although their row is on a later page", async () => {
  await openBoard({ player: players.last });

  expect(await screen.findByLabelText("Your rank: 55, 10 points")).toBeOnTheScreen();
  expect(screen.queryByText("last")).toBeNull();
});

test("the pinned rank names the next player to overtake", async () => {
  await openBoard({ player: players.bob });

  expect(await screen.findByText("100 behind ada")).toBeOnTheScreen();
});

test("scrolling down brings the next page", async () => {
  await openBoard();
  await readRows();

  expect(await scrollDownTo("last")).toBeOnTheScreen();
});

test("the Orbit board holds only the player and their friends", async () => {
  await befriend(players.dee, players.ada);
  const app = await openBoard({ player: players.dee });

  await chooseScope(app, "Orbit");

  expect(await readRows()).toEqual(["Rank 1, ada, 300 points", "Rank 2, you, 90 points"]);
});

test("the Orbit board asks a guest to sign in", async () => {
  const app = await openBoard();

  await chooseScope(app, "Orbit");

  expect(screen.getByText("Race your friends")).toBeOnTheScreen();
});

test("the weekly board is empty again on Monday", async () => {
  const app = await openBoard({ player: players.ada, now: "2027-01-04T00:00:00Z" });

  await chooseScope(app, "Weekly");

  expect(await screen.findByText("No scores yet")).toBeOnTheScreen();
  expect(screen.getByText("One check-in puts you on this board.")).toBeOnTheScreen();
});

test("a player whose session has expired can still read the board", async () => {
  const player = await server.createPlayer();
  await player.api.post("/auth/sign-out");

  await openBoard({ player });

  expect(await readRows()).toContain("Rank 1, ada, 300 points");
});

test("a board that could not be fetched appears when the server is back", async () => {
  const app = await openBoard({ offline: true });
  await screen.findByText("No connection");

  await app.setOnline(true);

  expect(await readRows()).toContain("Rank 1, ada, 300 points");
});

test("a player on the board can be asked into the Orbit", async () => {
  const app = await openBoard({ player: players.bob });

  await pressButton(app, /^Rank 2, cat/);
  await pressButton(app, "Add to Orbit");

  await screen.findByText("You have sent this player a request.");
  expect((await players.cat.api.get("/orbit")).body.incoming).toMatchObject([{ handle: "bob" }]);
});
