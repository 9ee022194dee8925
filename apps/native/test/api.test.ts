import { readFile } from "node:fs/promises";

import { expect, onTestFinished, test, vi } from "vitest";

import { isFinalRefusal, unwrap } from "@/lib/api-error";
import { loadModel } from "@/lib/catalog/queries";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

const UNREACHABLE = { name: "ApiError", refusal: null };

function apiAnswering(send) {
  return createHeadlessApp({ network: { fetch: send } }).api;
}

async function neverAnswer(_, { signal }) {
  signal.throwIfAborted();
  return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
}

test("a refusal carries its status, its code and the server's words", async () => {
  const body = { code: "unavailable", message: "The catalog is being imported." };
  const api = apiAnswering(async () => Response.json(body, { status: 503 }));

  await expect(unwrap(api.GET("/health"))).rejects.toMatchObject({
    message: body.message,
    refusal: { ...body, status: 503 },
  });
});

test.each([
  [403, true],
  [422, true],
  [401, false],
  [408, false],
  [429, false],
  [507, false],
])("a %d with an unknown code keeps its message, and is final: %s", async (status, isFinal) => {
  const body = { code: "from_a_newer_server", message: "Not this time.", details: [] };
  const api = apiAnswering(async () => Response.json(body, { status }));

  const error = await unwrap(api.GET("/health")).catch((thrown) => thrown);

  expect([error.message, isFinalRefusal(error)]).toEqual([body.message, isFinal]);
});

test("a network failure marks the server unreachable", async () => {
  const api = apiAnswering(() => Promise.reject(new Error("fetch failed: offline")));

  await expect(unwrap(api.GET("/health"))).rejects.toMatchObject(UNREACHABLE);
  expect(api.connection.getState().reachable).toBe(false);
});

test.each([404, 500, 502])("a proxy's %d page is an outage, which is not final", async (status) => {
  const api = apiAnswering(async () => new Response("<h1>Error</h1>", { status }));

  const error = await unwrap(api.GET("/health")).catch((thrown) => thrown);

  expect(error.message).toMatch(/unavailable just now/);
  expect(isFinalRefusal(error)).toBe(false);
});

test.each(['{"objects": 35', ""])(
  "a reply cut to %j fails like a lost connection",
  async (body) => {
    const api = apiAnswering(async () => new Response(body));

    await expect(unwrap(api.GET("/health"))).rejects.toMatchObject(UNREACHABLE);
  },
);

test.each([0, 7, 500])("a model cut to %d bytes fails like a lost connection", async (length) => {
  const model = await readFile(new URL("../../server/assets/models/iss.glb", import.meta.url));
  const api = apiAnswering(async () => new Response(model.subarray(0, length)));

  await expect(loadModel(api, "/models/iss.glb")).rejects.toMatchObject(UNREACHABLE);
});

test("a server that says nothing for 15 seconds is given up on", async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const failure = unwrap(apiAnswering(neverAnswer).GET("/health")).catch((error) => error);

  await vi.advanceTimersByTimeAsync(15_000);

  expect(await failure).toMatchObject(UNREACHABLE);
});

test("any answer marks the server reachable again", async () => {
  const api = apiAnswering(async () => Response.json({}, { status: 404 }));
  api.connection.setState({ reachable: false });

  await api.GET("/health");

  expect(api.connection.getState().reachable).toBe(true);
});

test("cancelling a request leaves the server reachable", async () => {
  const api = apiAnswering(neverAnswer);
  const search = new AbortController();
  const request = api.GET("/health", { signal: search.signal }).catch(() => {});

  search.abort();
  await request;

  expect(api.connection.getState().reachable).toBe(true);
});
