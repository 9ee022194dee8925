import { requireNativeModule } from "expo";

const tasks = requireNativeModule("ExpoTaskManager");
const scheduler = requireNativeModule("ExpoBackgroundTask");
// The library subscribes to this event as it loads.
tasks.EVENT_NAME = "TaskManager.executeTask";
const { deviceBackgroundRefresh } = require("@/services/background-refresh");

const AVAILABLE = 2;
const SUCCESS = 1;
const registered = new Map();

tasks.isTaskRegisteredAsync = async (name) => registered.has(name);
scheduler.getStatusAsync = async () => AVAILABLE;
scheduler.registerTaskAsync = async (name, options) => registered.set(name, options);
scheduler.unregisterTaskAsync = async (name) => registered.delete(name);

async function enable(refresh = async () => {}) {
  deviceBackgroundRefresh.onWake(refresh);
  await deviceBackgroundRefresh.setEnabled(true);
}

test("the system is asked to wake the app every six hours, counted in minutes", async () => {
  await enable();

  expect([...registered.values()]).toEqual([{ minimumInterval: 360 }]);
});

test("an app with nothing to refresh is not woken", async () => {
  await enable();

  await deviceBackgroundRefresh.setEnabled(false);

  expect(registered.size).toBe(0);
});

test("the system hears that a run is over only once the refresh has ended", async () => {
  let hasEnded = false;
  await enable(() => Promise.resolve().then(() => (hasEnded = true)));
  const finished = new Promise((resolve) => {
    tasks.notifyTaskFinishedAsync = async (_, { result }) => resolve({ hasEnded, result });
  });

  const [taskName] = registered.keys();
  tasks.emit(tasks.EVENT_NAME, {
    data: null,
    error: null,
    executionInfo: { eventId: "1", taskName },
  });

  expect(await finished).toEqual({ hasEnded: true, result: SUCCESS });
});
