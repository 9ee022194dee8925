import { expect, onTestFinished, test, vi } from "vitest";

import { unwrap } from "@/lib/api-error";
import { createApi } from "@/services/api";

const UNREACHABLE = { name: "ApiError", refusal: null };

function apiAnswering(send) {
  return createApi("http://api.test", send);
}

function neverAnswer(_, { signal }) {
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
  ["a network failure", () => Promise.reject(new Error("fetch failed: offline"))],
  ["a proxy's error page", async () => new Response("<h1>Bad gateway</h1>", { status: 502 })],
])("%s puts the server out of reach", async (_, send) => {
  const api = apiAnswering(send);

  await expect(unwrap(api.GET("/health"))).rejects.toMatchObject(UNREACHABLE);
  expect(api.connection.getState().reachable).toBe(false);
});

test("a reply that is cut short fails like a lost connection", async () => {
  const api = apiAnswering(async () => new Response('{"objects": 35'));

  await expect(unwrap(api.GET("/health"))).rejects.toMatchObject(UNREACHABLE);
});

test("a server that says nothing for 15 seconds is given up on", async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const failure = unwrap(apiAnswering(neverAnswer).GET("/health")).catch((error) => error);

  await vi.advanceTimersByTimeAsync(15_000);

  expect(await failure).toMatchObject(UNREACHABLE);
});

test("any answer puts the server back in reach", async () => {
  const api = apiAnswering(async () => Response.json({}, { status: 404 }));
  api.connection.setState({ reachable: false });

  await api.GET("/health");

  expect(api.connection.getState().reachable).toBe(true);
});

test("cancelling a request leaves the server in reach", async () => {
  const api = apiAnswering(neverAnswer);
  const search = new AbortController();
  const request = api.GET("/health", { signal: search.signal }).catch(() => {});

  search.abort();
  await request;

  expect(api.connection.getState().reachable).toBe(true);
});
