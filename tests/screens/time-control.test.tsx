import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import { findCount } from "../support/app/globe";
import { at, ISS, openAt, SO_50_PASS } from "../support/app/passes";
import { pressButtons } from "../support/app/press";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog", "conjunctions"] });
const NOW_MS = at("21:00:00");

async function openControl(route = "/") {
  const app = await openAt(server, "21:00:00", route);
  await pressButtons(app, "Change the time");
  return app;
}

async function expectShown(text) {
  await waitFor(() =>
    expect(screen.getByLabelText("Time shown")).toHaveAccessibilityValue({ text }),
  );
}

function dragRuler(changeX) {
  let detector = screen.getByLabelText("Time shown");
  while (detector.type !== GestureDetector) detector = detector.parent;
  const { handlers } = detector.props.gesture;
  act(() => {
    handlers.onChange({ changeX });
    handlers.onEnd();
  });
}

test.each(["/", "/sky"])("on %s, a drag moves the time to a whole minute", async (route) => {
  const app = await openControl(route);

  dragRuler(-83);

  await expectShown("Today, 21:10 UTC");
  expect(app.services.viewTime.timeMs()).toBe(NOW_MS + 10 * MINUTE_MS);
});

test("on the scale of hours, one drag covers a day", async () => {
  await pressButtons(await openControl(), "Scale: minutes");

  dragRuler(-240);

  await expectShown("Tomorrow, 21:00 UTC");
});

test("a screen reader steps by one minute", async () => {
  await openControl();

  fireEvent(screen.getByLabelText("Time shown"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });

  await expectShown("Today, 20:59 UTC");
});

test("it plays faster, and holds when paused", async () => {
  const app = await openControl();
  await pressButtons(app, "Speed: real time", "Speed: 10 times");

  await app.advance(3 * SECOND_MS);
  await pressButtons(app, "Pause");
  await app.advance(3 * SECOND_MS);

  await expectShown("Today, 21:03 UTC");
});

test("Now returns to the present, and closes the control", async () => {
  const app = await openControl();
  dragRuler(-80);

  await pressButtons(app, "Now");

  expect(screen.queryByLabelText("Time shown")).toBeNull();
  expect(app.services.viewTime.timeMs()).toBe(NOW_MS);
});

test("the sheet's figures are those of the time shown, and Detail's those of the present", async () => {
  const app = await openAt(server, "21:00:00", `/?focus=${ISS}&at=${NOW_MS + 20 * MINUTE_MS}`);
  expect(await screen.findByLabelText("Altitude: 422 km")).toBeOnTheScreen();

  await pressButtons(app, "Details");

  expect(await screen.findByLabelText("Altitude: 433 km")).toBeOnTheScreen();
});

test("the time chosen on the Globe is the Sky's too", async () => {
  const app = await openAt(server, "21:00:00", `/?focus=${ISS}&at=${NOW_MS + HOUR_MS}`);

  await pressButtons(app, "Find in the sky");

  await screen.findByLabelText("Sky options");
  await expectShown("Today, 22:00 UTC");
});

test.each(["Show in the Sky", "Show on the Globe"])(
  "%j opens a pass at its own time",
  async (name) => {
    await pressButtons(await openAt(server, "15:00:00", SO_50_PASS), name);

    await expectShown(/^Today, 18:0[0-3] UTC$/);
  },
);

test("a pass that is up opens the Sky live", async () => {
  const app = await openAt(server, "18:00:00", `/?at=${NOW_MS}`);
  await expectShown("Today, 21:00 UTC");
  await app.go(SO_50_PASS);

  await pressButtons(app, "Find in the sky");

  expect(await screen.findByLabelText("Change the time")).toBeOnTheScreen();
});

test("a close approach plays on the Globe with its two objects alone", async () => {
  const { conjunctions } = (await server.api.get("/events?kind=conjunctions")).body;
  const app = await openAt(server, "21:00:00", `/conjunction/${conjunctions[0].id}`);

  await pressButtons(app, "Show on the Globe");
  expect(await findCount(2)).toBeOnTheScreen();
  await app.advance(12 * SECOND_MS);

  expect(app.services.viewTime.timeMs()).toBe(Date.parse(conjunctions[0].tca));
});

test.each(["soon", NOW_MS + 400 * DAY_MS])("a link to the time %j opens live", async (time) => {
  await openAt(server, "21:00:00", `/?at=${time}`);

  expect(await screen.findByLabelText("Change the time")).toBeOnTheScreen();
});
