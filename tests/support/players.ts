import { randomUUID } from "node:crypto";

import { upsertUser } from "@skyglint/db/queries/account/users";

import { createHttpClient } from "./http";

function newName() {
  return `player_${randomUUID().slice(-12)}`;
}

export function newAddress() {
  return `${randomUUID()}@example.test`;
}

export function clientWithToken(server, token) {
  return createHttpClient(server.url, { Authorization: `Bearer ${token}` });
}

function demandSuccess(reply) {
  if (reply.status >= 400) throw new Error(`Refused with ${reply.status}: ${reply.body.message}`);
  return reply.body;
}

/** The code in the latest mail to this address. */
export function readMailedCode(server, email) {
  return server.mailCatcher.mail.findLast((mail) => mail.to === email).text.match(/\d{6}/)[0];
}

export async function requestCode(server, email) {
  demandSuccess(await server.api.post("/auth/code", { email }));
  return readMailedCode(server, email);
}

/** Signs in as the app does, through real mail. Gives `{ id, email, handle, token, api }`. */
export async function signIn(server, { email = newAddress(), handle = "" } = {}) {
  const code = await requestCode(server, email);
  const { token, user } = demandSuccess(await server.api.post("/auth/verify", { email, code }));
  const api = clientWithToken(server, token);
  if (handle) demandSuccess(await api.patch("/me", { handle }));
  return { id: user.id, email, handle: handle || user.handle, token, api };
}

/** Like `signIn`, but quick, since it skips the mail and the rate limits. */
export async function createPlayer(server, { email = newAddress(), handle = newName() } = {}) {
  const userId = await upsertUser(server.context.db, email, handle);
  const token = await server.auth.startSession(userId);
  return { id: userId, email, handle, token, api: clientWithToken(server, token) };
}

export function createPlayers(server, count) {
  return Promise.all(Array.from({ length: count }, () => createPlayer(server)));
}

export async function makeFriends(asker, asked) {
  demandSuccess(await asker.api.post("/orbit/requests", { playerId: asked.id }));
  demandSuccess(await asked.api.post(`/orbit/requests/${asker.id}/accept`));
}
