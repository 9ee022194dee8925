import { Hono } from "hono";
import { afterAll, expect, test } from "vitest";

import { createHttpClient } from "@skyglint/tests/support/http";

import { readClientAddress } from "../../src/http/client-address";
import { listen } from "../../src/http/listen";

const echo = new Hono().get("/:proxies", (c) =>
  c.text(readClientAddress(c, Number(c.req.param("proxies")))),
);
const listener = await listen(echo.fetch, { port: 0, host: "127.0.0.1" });
afterAll(() => listener.close(0));

const url = `http://127.0.0.1:${listener.port}`;
const caller = createHttpClient(url, { "X-Forwarded-For": "127.0.0.8, 127.0.0.9" });

test("X-Forwarded-For is ignored unless a proxy is trusted", async () => {
  expect((await caller.get("/0")).body).toBe("127.0.0.1");
});

test("behind one proxy, only the address that it appended is trusted", async () => {
  expect((await caller.get("/1")).body).toBe("127.0.0.9");
});

test.each([
  ["an IPv6 address counts as its /64", "2001:DB8:0:7:aaaa:bbbb:cccc:dddd", "2001:db8:0:7::"],
  ["an IPv4 address in IPv6's form counts as itself", "::ffff:127.0.0.9", "127.0.0.9"],
  ["an IPv4 address counts without its port", "127.0.0.9:51234", "127.0.0.9"],
  ["an IPv6 address counts without its port", "[2001:db8:0:7::1]:51234", "2001:db8:0:7::"],
  ["an IPv6 address counts without its brackets", "[2001:db8:0:7::1]", "2001:db8:0:7::"],
  ["the end of an IPv6 address is not taken for a port", "2001:db8:0:7::443", "2001:db8:0:7::"],
  ["an entry that is no address counts as the proxy", "unknown", "127.0.0.1"],
])("%s", async (_, forwarded, counted) => {
  const proxy = createHttpClient(url, { "X-Forwarded-For": forwarded });
  expect((await proxy.get("/1")).body).toBe(counted);
});
