import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context as RequestContext } from "hono";

/**
 * The caller's IP address. Each proxy appends the address that it heard from to `X-Forwarded-For`,
 * so only the entries of our own proxies, counted from the end, can be believed.
 */
export function readClientAddress(c: RequestContext, trustedProxies: number): string {
  const peer = getConnInfo(c).remote.address ?? "unknown";
  const forwarded = c.req.header("X-Forwarded-For")?.split(",") ?? [];
  return [...forwarded, peer].at(-1 - trustedProxies)?.trim() ?? peer;
}
