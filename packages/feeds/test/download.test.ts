import { afterAll, expect, test } from "vitest";

import { listen } from "@skyglint/server/http/listen";

import { download, downloadText } from "../src/download";

const REPLIES = {
  "/agent": (request) => new Response(request.headers.get("User-Agent")),
  "/large": () => new Response("x".repeat(2000)),
  "/hang": () => new Promise(() => {}),
  "/busy": () => new Response("Slow down", { status: 429, headers: { "Retry-After": "30" } }),
};
const provider = await listen((request) => REPLIES[new URL(request.url).pathname](request), {
  port: 0,
  host: "127.0.0.1",
});
afterAll(() => provider.close(0));

const url = `http://127.0.0.1:${provider.port}`;
const feeds = { userAgent: "Skyglint/1 (us)", timeoutMs: 60_000 };
const context = { feeds, stopSignal: new AbortController().signal };
const limits = { maxBytes: 1000 };

test("a provider is told who we are", async () => {
  expect(await downloadText(context, `${url}/agent`, limits)).toBe("Skyglint/1 (us)");
});

test("a reply past the size cap is refused", async () => {
  await expect(download(context, `${url}/large`, limits)).rejects.toThrow("maxBuffer exceeded");
});

test("a provider that hangs is given up on", async () => {
  await expect(
    download({ ...context, feeds: { ...feeds, timeoutMs: 20 } }, `${url}/hang`, limits),
  ).rejects.toThrow("did not answer in time");
});

test("stopping the server ends a download", async () => {
  const stopping = new AbortController();
  const reply = download({ feeds, stopSignal: stopping.signal }, `${url}/hang`, limits);
  stopping.abort(new Error("Stopping"));
  await expect(reply).rejects.toThrow("Stopping");
});

test("a refusal carries its status and how long to wait", async () => {
  await expect(downloadText(context, `${url}/busy`, limits)).rejects.toMatchObject({
    status: 429,
    retryAfterS: 30,
  });
});
