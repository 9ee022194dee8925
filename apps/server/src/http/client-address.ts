import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context as RequestContext } from "hono";
import ipaddr from "ipaddr.js";

/** One subscriber has a whole /64 of IPv6, and could use a new address for every request. */
function toClientKey(text: string): string {
  const address = ipaddr.process(text);
  if (address.kind() === "ipv4") return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}

/** Some proxies, such as Azure's, write `192.0.2.1:443` or `[2001:db8::1]:443`. */
function dropPort(entry: string): string {
  return entry.replace(/^([\d.]+):\d+$/, "$1").replace(/^\[(.+)\](:\d+)?$/, "$1");
}

/**
 * The caller's rate-limit key. Each proxy appends the address that it
 * saw to `X-Forwarded-For`, so only the entries of our own proxies, counted from the end,
 * can be trusted.
 */
export function readClientAddress(c: RequestContext, trustedProxies: number): string {
  const peer = getConnInfo(c).remote.address ?? "";
  const forwarded = c.req.header("X-Forwarded-For")?.split(",") ?? [];
  const trusted = [...forwarded, peer].at(-1 - trustedProxies)?.trim() ?? "";
  const address = [dropPort(trusted), peer].find((candidate) => ipaddr.isValid(candidate));
  return address ? toClientKey(address) : "unknown";
}
