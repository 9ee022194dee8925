import { get } from "es-toolkit/compat";
import fc from "fast-check";
import { afterAll, beforeEach, expect, test } from "vitest";

import {
  listUsualSuspects,
  oddTextFor,
  oddValueFor,
  withChanges,
} from "@skyglint/tests/support/odd-values";
import { clientWithToken, createPlayer, newAddress } from "@skyglint/tests/support/players";
import { FEED_JOBS, listRoutes, prepareExample, sendExample } from "@skyglint/tests/support/routes";
import { startTestServer } from "@skyglint/tests/support/server";

import { allowedValue, listFields } from "../support/request-fields";

const SEED = 1957;
const RUNS_PER_FIELD = 6;

const server = await startTestServer({ jobs: FEED_JOBS });
afterAll(() => server.stop());
beforeEach(() => server.context.db.$client.query("delete from rate_limits"));

const routes = await listRoutes(server);
const document = (await server.api.get("/openapi.json")).body;

async function prepare(route) {
  const addPlayer = () => createPlayer(server);
  const scene = { server, player: await addPlayer(), addPlayer };
  return { scene, example: await prepareExample(route, scene) };
}

function readUsualValue(example, { place, schema }) {
  return get(example, place) ?? (schema.type === "string" ? "" : 0);
}

/** One field of the example, and an unlikely or an odd value to put in it. */
function changeOne(example, fields) {
  return fc.constantFrom(...fields).chain((field) => {
    const odd = fc.oneof(allowedValue(field.schema), oddValueFor(readUsualValue(example, field)));
    return fc.record({ place: fc.constant(field.place), odd });
  });
}

function orOdd(text) {
  return fc.oneof(fc.constant(text), oddTextFor(text));
}

test.each(routes)("the example of %s succeeds", async (route) => {
  const { scene, example } = await prepare(route);
  const { status, bytes } = await sendExample(route, scene, example);
  expect(status, String(bytes)).toBeLessThan(300);
});

test.each(routes.filter((route) => listFields(document, route).length > 0))(
  "%s never fails on an odd value",
  async (route) => {
    let { scene, example } = await prepare(route);
    const fields = listFields(document, route);

    const property = fc.asyncProperty(changeOne(example, fields), async (change) => {
      const { status } = await sendExample(route, scene, withChanges(example, [change]));
      // A second try would only be answered as a repeat.
      if (status < 300 && !route.startsWith("GET")) ({ scene, example } = await prepare(route));
      expect(status, server.logLines.at(-2)).toBeLessThan(500);
    });
    const examples = fields.flatMap((field) =>
      listUsualSuspects(readUsualValue(example, field)).map((odd) => [{ place: field.place, odd }]),
    );
    await fc.assert(property, {
      seed: SEED,
      examples,
      numRuns: examples.length + fields.length * RUNS_PER_FIELD,
    });
  },
);

test.each(["/delete-account", "/delete-account/confirm"])(
  "the form at %s never fails on odd text",
  async (path) => {
    const property = fc.asyncProperty(orOdd(newAddress()), orOdd("123456"), async (email, code) => {
      const body = `email=${email}&code=${code}`;
      expect((await fetch(server.url + path, { method: "POST", body })).status).toBeLessThan(500);
    });
    await fc.assert(property, { seed: SEED, numRuns: 2 * RUNS_PER_FIELD });
  },
);

test("an odd token is answered as signed out", async () => {
  const property = fc.asyncProperty(oddTextFor("made.up"), async (token) => {
    const api = clientWithToken(server, token.replace(/[^ -~]/g, "ÿ"));
    expect((await api.get("/me")).status).toBe(401);
  });
  await fc.assert(property, { seed: SEED });
});

test.each([
  ["is missing", undefined],
  ["is cut short", '{"email":'],
  ["is null", "null"],
  ["is not UTF-8", Buffer.from([0xff, 0xfe, 0x7b, 0])],
  ["is nested thirty thousand deep", "[".repeat(30_000) + "]".repeat(30_000)],
])("a body that %s is refused", async (_, body) => {
  const headers = { "Content-Type": "application/json" };
  const reply = await fetch(`${server.url}/auth/code`, { method: "POST", headers, body });
  expect(await reply.json()).toMatchObject({ code: "invalid_request" });
});
