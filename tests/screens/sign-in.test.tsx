import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { askForCode, enterMailedCode, expireSession, fillIn } from "../support/app/account";
import { pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile();

const newAddress = () => `${randomUUID()}@example.test`;

async function openSignIn(options) {
  const app = await openApp(server, { route: "/profile", ...options });
  await pressButton(app, "Sign in");
  return app;
}

async function openCodeStep() {
  const email = newAddress();
  const app = await openSignIn();
  await askForCode(app, email);
  return { app, email, code: await server.readCode(email) };
}

async function openHandleStep() {
  const { app, code } = await openCodeStep();
  await fillIn(app, "Code", code);
  await screen.findByText("Choose a handle");
  return app;
}

test("a newcomer types the mailed code, chooses a handle and is signed in", async () => {
  const { app, code } = await openCodeStep();

  await app.user.type(screen.getByLabelText("Code"), code);
  await fillIn(app, "Handle", " @Night_Owl ");
  await pressButton(app, "Save handle");

  expect(await screen.findByRole("heading", { name: "Night_Owl" })).toBeOnTheScreen();
});

test("a returning player goes from the code straight back to where they were", async () => {
  const { email } = await server.createPlayer();
  const app = await openApp(server, { route: "/profile/orbit" });

  await enterMailedCode(app, server, email);

  expect(await screen.findByLabelText("Search by handle")).toBeOnTheScreen();
});

test("an address with an ampersand and an international domain gets its code", async () => {
  const app = await openSignIn();

  await askForCode(app, "a&b@пример.испытание");

  expect((await server.readMail()).at(-1).to).toBe("a&b@xn--e1afmkfd.xn--80akhbyknj4f");
});

test("an address in capitals, with spaces around it, gets its code", async () => {
  const app = await openSignIn();

  await askForCode(app, " Grace@Example.TEST ");

  expect((await server.readMail()).at(-1).to).toBe("grace@example.test");
});

test("a malformed address is refused beside its field", async () => {
  const app = await openSignIn({ offline: true });

  await fillIn(app, "Email address", "grace@example");
  await pressButton(app, "Send me a code");

  expect(screen.getByRole("alert")).toHaveTextContent(/Enter an email address/);
});

test("a code that is pasted with words and a space in it works", async () => {
  const { app, code } = await openCodeStep();

  await fillIn(app, "Code", `${code.slice(0, 3)} ${code.slice(3)} is your Skyglint sign-in code`);

  expect(await screen.findByText("Choose a handle")).toBeOnTheScreen();
});

test("a wrong code is refused beside its field, and the right one still works", async () => {
  const { app, code } = await openCodeStep();

  await fillIn(app, "Code", code === "000000" ? "111111" : "000000");
  expect(await screen.findByRole("alert")).toHaveTextContent(/That code is wrong/);
  await fillIn(app, "Code", code);

  expect(await screen.findByText("Choose a handle")).toBeOnTheScreen();
});

test("a new code cannot be sent until the countdown ends", async () => {
  const { app } = await openCodeStep();

  await app.advance(29_000);

  expect(screen.getByText("Send a new code in 00:01")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Send a new code" })).toBeNull();
});

test("sending a new code mails one and starts the countdown again", async () => {
  const { app, email } = await openCodeStep();
  await app.advance(30_000);

  await pressButton(app, "Send a new code");

  expect(await screen.findByText("Send a new code in 00:30")).toBeOnTheScreen();
  expect((await server.readMail()).filter(({ to }) => to === email)).toHaveLength(2);
});

test("changing the address starts from the one that was typed", async () => {
  const { app, email } = await openCodeStep();

  await pressButton(app, "Change address");

  expect(screen.getByLabelText("Email address")).toHaveDisplayValue(email);
});

test("a code still works after the app was closed to read the mail", async () => {
  const { app, email, code } = await openCodeStep();
  await app.restart("/sign-in");

  await fillIn(app, "Email address", email);
  await pressButton(app, "I already have a code");
  await fillIn(app, "Code", code);

  expect(await screen.findByText("Choose a handle")).toBeOnTheScreen();
});

test("when the server cannot send mail, its reason is shown and no code is asked for", async () => {
  const refusal = { code: "unavailable", message: "The code could not be sent." };
  const app = await openSignIn({
    send: async (request, init) =>
      request.url.endsWith("/auth/code")
        ? Response.json(refusal, { status: 503 })
        : nodeFetch(request, init),
  });

  await fillIn(app, "Email address", newAddress());
  await pressButton(app, "Send me a code");

  expect(await screen.findByRole("alert")).toHaveTextContent(refusal.message);
  expect(screen.queryByLabelText("Code")).toBeNull();
});

test("a code that was entered while the server was down can be sent again", async () => {
  const { app, code } = await openCodeStep();
  await app.setOnline(false);

  await fillIn(app, "Code", code);
  expect(await screen.findByRole("alert")).toHaveTextContent(/cannot reach its server/);
  await app.setOnline(true);
  await pressButton(app, "Continue");

  expect(await screen.findByText("Choose a handle")).toBeOnTheScreen();
});

test("a handle that is taken in another case is refused beside its field", async () => {
  await server.createPlayer({ handle: "Kepler" });
  const app = await openHandleStep();

  await fillIn(app, "Handle", "kEPLER");
  await pressButton(app, "Save handle");

  expect(await screen.findByRole("alert")).toHaveTextContent("That handle is taken. Try another.");
  expect(screen.getByLabelText("Handle")).toHaveDisplayValue("kEPLER");
});

test("a handle with a space in it is refused with the rule that it breaks", async () => {
  const app = await openHandleStep();

  await fillIn(app, "Handle", "night owl");
  await pressButton(app, "Save handle");

  expect(screen.getByRole("alert")).toHaveTextContent(/Use only the letters A to Z/);
});

test("a newcomer who keeps the made-up handle is asked again on Profile", async () => {
  const app = await openHandleStep();

  await pressButton(app, /^Keep spotter_\d+ for now$/);

  expect(await screen.findByText(/We made up your handle/)).toBeOnTheScreen();
});

test("an expired session says so, and offers the same address", async () => {
  const player = await server.createPlayer();
  const app = await openApp(server, { route: "/profile", player });
  await screen.findByText(player.email);

  await expireSession(app, player);
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  await pressButton(app, "Sign in");

  expect(screen.getByLabelText("Email address")).toHaveDisplayValue(player.email);
});

test("a link to sign in tells a player that they already are", async () => {
  await openApp(server, { route: "/sign-in", player: await server.createPlayer() });

  expect(screen.getByText("You are signed in")).toBeOnTheScreen();
});
