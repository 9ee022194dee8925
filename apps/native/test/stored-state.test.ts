import { expect, test, vi } from "vitest";
import { z } from "zod";

import { createStoredState } from "@/lib/stored-state";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";

const COUNTER = {
  key: "counter",
  version: 2,
  schema: z.object({ count: z.int() }),
  initial: { count: 0 },
};

function createServices() {
  return { storage: createMemoryStorage(), crashReporter: { report: vi.fn() } };
}

test("a change is there after a restart", () => {
  const services = createServices();

  createStoredState(services, COUNTER).setState({ count: 7 });

  expect(createStoredState(services, COUNTER).getState()).toEqual({ count: 7 });
});

test.each([
  ["cut short", '{"version":2,"state":{"cou'],
  ["of the wrong shape", '{"version":2,"state":{"count":"seven"}}'],
  ["from an earlier version", '{"version":1,"state":{"count":7}}'],
  ["null", "null"],
])("a stored value that is %s gives way to the initial one", (_, text) => {
  const services = createServices();
  services.storage.set("counter", text);

  expect(createStoredState(services, COUNTER).getState()).toEqual({ count: 0 });
});

test("a change that cannot be written is reported and kept in memory", () => {
  const services = createServices();
  const full = new Error("No space left");
  services.storage.set = () => {
    throw full;
  };
  const store = createStoredState(services, COUNTER);

  store.setState({ count: 7 });

  expect(store.getState()).toEqual({ count: 7 });
  expect(services.crashReporter.report).toHaveBeenCalledWith(full);
});
