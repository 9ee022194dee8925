import { MutationObserver } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import { expect, onTestFinished, test, vi } from "vitest";

import { createPersistOptions, queryClientOf } from "@/lib/query-client";
import { signIn, signOut } from "@/lib/session";
import { createApi } from "@/services/api";
import { createMemoryStorage, createStandInSecrets } from "@skyglint/dev-app/stand-ins/storage";

const ADA = { token: "ada-token", user: { id: "1", handle: "ada" } };
const BOB = { token: "bob-token", user: { id: "2", handle: "bob" } };

const WAYS_TO_LEAVE = [
  ["signs out", signOut],
  ["gives way to another", (services) => signIn(services, BOB)],
];

async function launchWithAdasData() {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const services = {
    api: createApi("http://api.test", async () => new Response(null, { status: 204 })),
    storage: createMemoryStorage(),
    secrets: createStandInSecrets(createMemoryStorage()),
    crashReporter: { report: vi.fn() },
  };
  await signIn(services, ADA);
  const queryClient = queryClientOf(services);
  await persistQueryClient({ queryClient, ...createPersistOptions(services, "1.0.0") })[1];
  queryClient.setQueryData(["news"], "Launch day");
  queryClient.setQueryData(["me"], "ada@example.test");
  await vi.advanceTimersByTimeAsync(5000);
  return { services, queryClient };
}

test.each(WAYS_TO_LEAVE)("what was fetched is forgotten when the account %s", async (_, leave) => {
  const { services, queryClient } = await launchWithAdasData();

  await leave(services);

  expect(queryClient.getQueryData(["me"])).toBeUndefined();
});

test.each(WAYS_TO_LEAVE)("the stored copy goes at once when the account %s", async (_, leave) => {
  const { services } = await launchWithAdasData();
  expect(services.storage.getString("queries")).toContain("ada@example.test");

  await leave(services);
  await vi.advanceTimersByTimeAsync(0);

  expect(services.storage.getString("queries") ?? "").not.toContain("ada@example.test");
});

test("a change that is waiting its turn is not stored, since no later launch could send it", async () => {
  const { services, queryClient } = await launchWithAdasData();
  const changes = new MutationObserver(queryClient, {
    scope: { id: "in order" },
    mutationFn: () => new Promise(() => {}),
  });

  void changes.mutate("first");
  void changes.mutate("second");
  await vi.advanceTimersByTimeAsync(5000);

  expect(JSON.parse(services.storage.getString("queries")).clientState.mutations).toEqual([]);
});
