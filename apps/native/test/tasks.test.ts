import { expect, test, vi } from "vitest";

import { startTask } from "@/lib/tasks";
import { createStandInLifecycle } from "@skyglint/dev-app/stand-ins/lifecycle";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

const FAULT = new Error("Broken");

function fail() {
  throw FAULT;
}

function start(task) {
  const app = createHeadlessApp({ lifecycle: createStandInLifecycle() });
  startTask(app, { intervalMs: 1000, triggers: [app.settings.subscribe], ...task });
  return app;
}

test.each([
  ["at its interval", ({ clock }) => clock.moveTo(clock.nowMs() + 1000)],
  ["at a trigger", ({ settings }) => settings.setState({ nightMode: true })],
  ["when the user comes back", ({ lifecycle }) => [false, true].forEach(lifecycle.setActive)],
])("a task that throws is reported, and runs again %s", (_, wake) => {
  const app = start({ run: fail });
  wake(app);
  expect(app.crashReporter.report.mock.calls).toEqual([[FAULT], [FAULT]]);
});

test("a task whose condition throws is reported", () => {
  const { crashReporter } = start({ run: vi.fn(), isNeeded: fail });
  expect(crashReporter.report).toHaveBeenCalledWith(FAULT);
});
