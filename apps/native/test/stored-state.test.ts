import { expect, test, vi } from "vitest";
import { z } from "zod";

import { createStoredState } from "@/services/stored-state";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";

const COUNTER = {
  key: "counter",
  schema: z.object({ count: z.int() }),
  initial: { count: 0 },
};

const UNREADABLE = '{"count":"seven"}';

function createServices(stored) {
  const storage = createMemoryStorage();
  if (stored) storage.set("counter", stored);
  return { storage, crashReporter: { report: vi.fn() } };
}

test("a change is there after a restart", () => {
  const services = createServices();

  createStoredState(services, COUNTER).setState({ count: 7 });

  expect(createStoredState(services, COUNTER).getState()).toEqual({ count: 7 });
});

test.each([
  ["cut short", '{"cou'],
  ["of the wrong shape", UNREADABLE],
  ["null", "null"],
])("a stored value that is %s gives way to the initial one", (_, text) => {
  expect(createStoredState(createServices(text), COUNTER).getState()).toEqual({ count: 0 });
});

test("a value that cannot be read outlasts the next change", () => {
  const services = createServices(UNREADABLE);

  createStoredState(services, COUNTER).setState({ count: 1 });

  expect(services.storage.getString("counter.unreadable")).toBe(UNREADABLE);
});

test("a value that cannot be read is reported by its key alone", () => {
  const services = createServices(UNREADABLE);

  createStoredState(services, COUNTER);

  expect(services.crashReporter.report).toHaveBeenCalledExactlyOnceWith(
    new Error('The stored "counter" could not be read'),
  );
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
