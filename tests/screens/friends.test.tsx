import { screen, waitFor } from "@testing-library/react-native";

import { UNDO_WINDOW_MS } from "@/lib/friends/declines";
import { MINUTE_MS } from "@skyglint/astro/time";

import {
  askToBeFriends,
  befriend,
  createScorer,
  fillIn,
  pressAndConfirm,
} from "../support/app/account";
import { pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog"] });

const WHAT_FRIENDS_SEE = /Friends see your check-ins, and could work out your region/;
const NOBODY = { friends: [], incoming: [], outgoing: [], blocked: [] };

const readLists = async (player) => (await player.api.get("/orbit")).body;

/** Opens one new player's Orbit, after `relate` has tied them to another. */
async function openFriends(relate) {
  const me = await server.createPlayer();
  const other = await createScorer(server, 80);
  await relate?.(me, other);
  return { me, other, app: await openApp(server, { route: "/profile/orbit", player: me }) };
}

async function openSheet(relate) {
  const opened = await openFriends(relate);
  await opened.app.user.press(await screen.findByText(opened.other.handle));
  return opened;
}

async function openFeed() {
  const opened = await openFriends(befriend);
  await opened.app.user.press(screen.getByRole("tab", { name: "Recent check-ins" }));
  await screen.findByText("Cheer");
  return opened;
}

const beAsked = (me, other) => askToBeFriends(other, me);

function expectCheers(player, cheers) {
  return waitFor(async () => {
    expect((await player.api.get("/me/checkins")).body.checkIns).toMatchObject([{ cheers }]);
  });
}

test("a search finds the start of a handle, whatever its case and with an @", async () => {
  await server.createPlayer({ handle: "Tycho_Brahe" });
  const { app } = await openFriends();

  await fillIn(app, "Search by handle", " @tYCHO ");

  expect(await screen.findByText("Tycho_Brahe")).toBeOnTheScreen();
});

test("a search marks a friend, and does not offer to add them", async () => {
  const { app, other } = await openFriends(befriend);

  await fillIn(app, "Search by handle", other.handle);

  expect(await screen.findByText("In your Orbit · 80 points")).toBeOnTheScreen();
  expect(screen.queryByLabelText(`Add ${other.handle}`)).toBeNull();
});

test("a request that the server refuses shows its reason", async () => {
  const { app, me, other } = await openFriends();
  await fillIn(app, "Search by handle", other.handle);
  await screen.findByText(other.handle);
  await askToBeFriends(me, other);

  await pressButton(app, `Add ${other.handle}`);

  expect(await screen.findByText("You have already sent that player a request.")).toBeOnTheScreen();
});

test("a request can be cancelled", async () => {
  const { app, other } = await openSheet(askToBeFriends);

  await pressButton(app, "Cancel request");

  await screen.findByText("Add to Orbit");
  expect(await readLists(other)).toEqual(NOBODY);
});

test("a declined request leaves the list at once, and the server soon after", async () => {
  const { app, me, other } = await openFriends(beAsked);

  await pressButton(app, `Decline ${other.handle}`);
  await screen.findByText("Add friends to build your Orbit");
  await app.advance(UNDO_WINDOW_MS);

  await waitFor(async () => expect(await readLists(me)).toEqual(NOBODY));
});

test("a decline can be undone with no connection, and from another screen", async () => {
  const { app, other } = await openFriends(beAsked);
  await pressButton(app, `Decline ${other.handle}`);
  await screen.findByText("Add friends to build your Orbit");
  await app.setOnline(false);
  await app.go("/profile/presets");

  await pressButton(app, "Undo");

  await app.go("/profile/orbit");
  expect(await screen.findByLabelText(`Accept ${other.handle}`)).toBeOnTheScreen();
});

test("a request marks the Profile tab, and its notice leads from the inbox to the request", async () => {
  const [me, other] = [await server.createPlayer(), await server.createPlayer()];
  const app = await openApp(server, { route: "/news", player: me });
  await waitFor(() => expect(app.services.queryClient.isFetching()).toBe(0));
  await beAsked(me, other);
  await app.advance(MINUTE_MS);

  await app.user.press(await screen.findByLabelText("Profile, 1 unread"));
  await pressButton(app, "Inbox, 1 unread");
  await pressButton(app, /would like to join your Orbit/);

  await screen.findByLabelText(`Accept ${other.handle}`);
  await waitFor(() => expect(screen.queryByLabelText(/1 unread/)).toBeNull());
});

test("accepting a request that was just cancelled says so, and the request goes", async () => {
  const { app, me, other } = await openFriends(beAsked);
  await screen.findByText(other.handle);
  await other.api.delete(`/orbit/requests/${me.id}`);

  await pressButton(app, `Accept ${other.handle}`);

  expect(await screen.findByText("That request is no longer open.")).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(other.handle)).not.toBeOnTheScreen());
});

test("a request from an account that was just deleted goes when it is declined", async () => {
  const { app, other } = await openFriends(beAsked);
  await screen.findByText(other.handle);
  await other.api.delete("/me");

  await pressButton(app, `Decline ${other.handle}`);

  expect(await screen.findByText("Add friends to build your Orbit")).toBeOnTheScreen();
});

test("a check-in of someone who has just left the Orbit goes when it is cheered", async () => {
  const { app, me, other } = await openFeed();
  await other.api.delete(`/orbit/friends/${me.id}`);

  await pressButton(app, /^Cheer/);

  await waitFor(() => expect(screen.queryAllByLabelText(/^Cheer/).length).toBe(0));
});

test("a request says what friends will see, in the list and in its sheet", async () => {
  await openSheet(beAsked);
  await screen.findByText("Accept request");

  expect(screen.getAllByText(WHAT_FRIENDS_SEE, { includeHiddenElements: true })).toHaveLength(2);
});

test("a search says what friends will see, in the list and in a match's sheet", async () => {
  const { app, other } = await openFriends();
  await fillIn(app, "Search by handle", other.handle);
  await app.user.press(await screen.findByText(other.handle));
  await screen.findByText("Add to Orbit");

  expect(screen.getAllByText(WHAT_FRIENDS_SEE, { includeHiddenElements: true })).toHaveLength(2);
});

test("an answer that cannot reach the server says so, and the request stays", async () => {
  const { app, other } = await openFriends(beAsked);
  await screen.findByText(other.handle);
  await app.setOnline(false);

  await pressButton(app, `Accept ${other.handle}`);

  expect(await screen.findByText(/cannot reach its server/)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Accept ${other.handle}`)).toBeOnTheScreen();
});

test("a friend can be removed", async () => {
  const { app, other } = await openSheet(befriend);

  await pressButton(app, "Remove from Orbit");
  await pressButton(app, "Remove");

  await screen.findByText("Add to Orbit");
  expect(await readLists(other)).toEqual(NOBODY);
});

test("a friend stays if their removal is not confirmed", async () => {
  const { app, me } = await openSheet(befriend);

  await pressButton(app, "Remove from Orbit");
  await pressButton(app, "Cancel");

  await screen.findByRole("button", { name: "Remove from Orbit", busy: false });
  expect((await readLists(me)).friends).toHaveLength(1);
});

test("blocking a friend ends the friendship", async () => {
  const { app, me, other } = await openSheet(befriend);

  await pressAndConfirm(app, "Block");

  await screen.findByText("You have blocked this player.");
  expect(await readLists(me)).toMatchObject({ friends: [], blocked: [{ id: other.id }] });
});

test("a blocked player can be unblocked", async () => {
  const { app, me } = await openSheet(({ api }, { id }) => api.put(`/orbit/blocks/${id}`));

  await pressButton(app, "Unblock");

  await screen.findByText("Add to Orbit");
  expect(await readLists(me)).toEqual(NOBODY);
});

test("a report reaches the operator with the chosen reason", async () => {
  const { app, other } = await openSheet(beAsked);

  await pressButton(app, "Report");
  await pressButton(app, "Cheating");
  await pressButton(app, "Send report");

  await waitFor(() => expect(app.readToasts()).toContain("Report sent"));
  expect((await server.readMail()).at(-1)).toMatchObject({
    subject: `Skyglint report about ${other.handle}`,
    text: expect.stringContaining("Reason: Cheating"),
  });
});

test("a friend's check-in shows its object, points and UTC day", async () => {
  const { other } = await openFeed();

  expect(screen.getByText(/Es'hail 2/)).toBeOnTheScreen();
  expect(screen.getByText(`${other.handle} 80 points · Today`)).toBeOnTheScreen();
});

test("a second tap takes a cheer back", async () => {
  const { app, other } = await openFeed();
  await pressButton(app, /^Cheer .*0 cheers$/);
  await expectCheers(other, 1);

  await pressButton(app, /^Cheer .*1 cheer$/);

  await expectCheers(other, 0);
});

test("a cheer stays if the connection is lost just after it was saved", async () => {
  const { app } = await openFeed();
  const { network } = app.phone;
  const send = network.fetch;
  network.fetch = (request, init) =>
    send(request, init).finally(() => request.method === "PUT" && network.setOnline(false));

  await pressButton(app, /^Cheer /);

  await screen.findByText(/offline/i);
  expect(screen.getByRole("button", { name: /1 cheer$/, selected: true })).toBeOnTheScreen();
});

test("a cheer that cannot be sent is taken back, with a notice", async () => {
  const { app } = await openFeed();
  await app.setOnline(false);

  await pressButton(app, /^Cheer /);

  await waitFor(() => expect(app.readToasts()).toContain("That did not go through"));
  expect(
    await screen.findByRole("button", { name: /0 cheers$/, selected: false }),
  ).toBeOnTheScreen();
});
