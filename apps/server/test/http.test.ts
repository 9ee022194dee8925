import { afterAll, expect, test } from "vitest";

import { startTestServer } from "@skyglint/tests/support/server";

const server = await startTestServer();
afterAll(() => server.stop());

test("health answers before the first import", async () => {
  expect(await server.api.get("/health")).toMatchObject({ status: 200, body: { objects: 0 } });
});

test("an unknown address gets a refusal that can be shown", async () => {
  expect(await server.api.get("/nowhere")).toMatchObject({
    status: 404,
    body: { code: "not_found", message: "There is nothing at this address." },
  });
});

test("a body past the limit is refused", async () => {
  const reply = await server.api.post("/auth/code", { email: "a".repeat(70_000) });
  expect(reply).toMatchObject({ status: 413, body: { code: "too_large" } });
});

test("a reply may not be cached unless its route says so", async () => {
  const { headers } = await server.api.get("/health");
  expect(headers.get("Cache-Control")).toBe("no-store");
});

test("the OpenAPI document lists the routes", async () => {
  const { body } = await server.api.get("/openapi.json");
  expect(Object.keys(body.paths)).toContain("/health");
});

test("a request's query stays out of the log", async () => {
  await server.api.get("/health?lat=52.1234");
  expect(server.logLines.at(-1)).toContain('"route":"/health"');
  expect(server.logLines.at(-1)).not.toContain("52.1234");
});
