import { once } from "node:events";
import { request } from "node:http";

import { afterAll, expect, test } from "vitest";

import { createHttpClient } from "@skyglint/tests/support/http";
import { PATIENTLY } from "@skyglint/tests/support/patience";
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

test.each([
  "/events?kind=&when=&favourites=",
  "/leaderboards?scope=&limit=&offset=%20",
  "/news?noradId=&launchId=",
])("the blank values of %s count as not given", async (path) => {
  const { body } = await server.api.get(path.split("?")[0]);
  expect(await server.api.get(path)).toMatchObject({ status: 200, body });
});

test.each(["25.000", "25,544", "0x10"])("%s is not taken for a catalog number", async (id) => {
  expect((await server.api.get(`/objects/${id}`)).body.message).toBe(
    "id: Write a whole number, in digits only.",
  );
});

test("a body that is sent as a form is refused with the cause", async () => {
  const body = new URLSearchParams({ email: "vera@example.test" });
  const reply = await fetch(`${server.url}/auth/code`, { method: "POST", body });
  expect((await reply.json()).message).toContain("application/json");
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

test.each([
  ["of a stated length", { "Content-Length": "100" }],
  ["in chunks", { "Transfer-Encoding": "chunked" }],
])("an upload %s that the caller drops is not logged as an error", async (_, framing) => {
  const headers = { ...framing, "Content-Type": "application/json", Expect: "100-continue" };
  const upload = request(`${server.url}/auth/code`, { method: "POST", headers });
  upload.on("error", () => {});
  await once(upload, "continue");
  server.logLines.length = 0;

  upload.write('{"email":', () => upload.destroy());

  await expect.poll(() => server.logLines.join(), PATIENTLY).toContain("Request handled");
  expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([{ status: 400 }]);
});

test("an idle connection is kept for longer than a load balancer's ten minutes", async () => {
  const { headers } = await server.api.get("/health");
  expect(headers.get("Keep-Alive")).toBe("timeout=620");
});

test.each([
  ["large JSON is compressed", "/openapi.json", "gzip, br", "gzip"],
  ["a model is compressed", "/models/iss.glb", "gzip, br", "gzip"],
  ["a page is compressed", "/delete-account", "gzip, br", "gzip"],
  ["a small reply is not compressed", "/health", "gzip, br", null],
  ["nothing is compressed for a client that cannot read it", "/openapi.json", "identity", null],
])("%s", async (_, path, accepted, encoding) => {
  const getAs = (value) => createHttpClient(server.url, { "Accept-Encoding": value }).get(path);
  const { headers, body } = await getAs(accepted);
  expect(headers.get("Content-Encoding")).toBe(encoding);
  expect(body).toEqual((await getAs("identity")).body);
});
