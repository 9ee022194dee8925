import { noop } from "es-toolkit";
import { expect, test } from "vitest";

import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

const add = (id) => ({ kind: "add-favourite", id });
const remove = (id) => ({ kind: "remove-favourite", id });

/** The server answers with `status` to each path that ends in one of `broken`, and accepts the rest. */
async function queueUp(changes, { broken, status = 500 }) {
  const accepted = [];
  const server = { broken, accepted, requestCount: 0 };
  async function fetch(request) {
    const end = request.url.split("/").pop();
    server.requestCount++;
    if (server.broken.includes(end))
      return Response.json({ code: "any", message: "No." }, { status });
    accepted.push(end);
    return new Response(null, { status: 204 });
  }

  const { session, outbox } = createHeadlessApp({ network: { fetch } });
  await session.signIn({ token: "ada-token", user: { id: "1", handle: "ada" } });
  changes.forEach(outbox.add);
  async function flush(times) {
    for (let done = 0; done < times; done++) await outbox.flush().catch(noop);
  }
  return { server, outbox, flush };
}

test("a change that keeps getting a 500 is kept, and those behind it go on in their order", async () => {
  const { server, outbox, flush } = await queueUp([1, 2, 3, 4].map(add), { broken: ["1", "3"] });
  await flush(10);
  expect(server.accepted).toEqual(["2", "4"]);
  expect(outbox.getState().changes).toEqual([1, 3].map(add));
});

test("a change that was overtaken is sent once the server takes it, though another still fails", async () => {
  const { server, flush } = await queueUp([1, 2].map(add), { broken: ["1", "2"] });
  await flush(10);
  server.broken = ["1"];
  await flush(4);
  expect(server.accepted).toEqual(["2"]);
});

test.each([
  ["a brief run of 500s", 500, 2],
  ["a long outage", 503, 10],
])("%s costs one request a try, and changes no order", async (_, status, tries) => {
  const { server, flush } = await queueUp([1, 2].map(add), { broken: ["1", "2"], status });
  await flush(tries);
  server.broken = [];
  await flush(1);
  expect(server).toMatchObject({ accepted: ["1", "2"], requestCount: tries + 2 });
});

test("a removal never overtakes the merge that would bring its favourite back", async () => {
  const merge = { kind: "merge", id: "guest", items: { favourites: [1], presets: [] } };
  const { server, flush } = await queueUp([merge, remove(1), add(2)], { broken: ["merge"] });
  await flush(10);
  server.broken = [];
  await flush(1);
  expect(server.accepted).toEqual(["2", "merge", "1"]);
});

test("a new preset never overtakes the deletion that makes room for it", async () => {
  const changes = [
    { kind: "delete-preset", id: "old" },
    { kind: "save-preset", id: "new" },
  ];
  const { server, flush } = await queueUp(changes, { broken: ["old"] });
  await flush(10);
  expect(server.accepted).toEqual([]);
});
