import { act, renderHook, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Button } from "@/components/ui/button";
import { PickerField } from "@/components/ui/picker-field";
import { Text } from "@/components/ui/text";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { useColour } from "@/hooks/use-colours";
import { useOpenLink } from "@/hooks/use-navigation";
import { usePlace } from "@/hooks/use-places";
import { useSlicedWork } from "@/hooks/use-sliced-work";
import { toast } from "@/lib/toast";
import { readColour } from "@skyglint/native/build-settings";

import { openApp } from "../support/app/open-app";
import { pickOption } from "../support/app/picker";
import { serverForFile } from "../support/app/server";

const server = serverForFile();

function openPiece(Piece, settings = { utcTimes: true }) {
  return openApp(server, {
    route: "/piece",
    extraRoutes: { "(details)/piece": Piece },
    settings,
  });
}

const Time = () => <Text>{useTimeFormat().exactTime(useNow())}</Text>;
const Ink = () => <Text>{useColour("ink")}</Text>;
const Place = () => <Text>{usePlace()?.label ?? "Nowhere"}</Text>;

function Link({ url }) {
  const openLink = useOpenLink();
  return <Button label="Open" onPress={() => openLink(url)} />;
}

test("a time on screen ticks with the clock", async () => {
  const app = await openPiece(Time);

  await app.advance(5000);

  expect(screen.getByText("21:00:05 UTC")).toBeOnTheScreen();
});

test("a time rests in the background and catches up on return", async () => {
  const app = await openPiece(Time);
  await app.setActive(false);
  await app.advance(60_000);
  expect(screen.getByText("21:00:00 UTC")).toBeOnTheScreen();

  await app.setActive(true);

  expect(screen.getByText("21:01:00 UTC")).toBeOnTheScreen();
});

test("a time follows the phone's 24-hour switch on return from Settings", async () => {
  const app = await openPiece(Time, { utcTimes: false });
  expect(screen.getByText("4:00:00 PM")).toBeOnTheScreen();

  await app.setActive(false);
  app.phone.localization.timeSettings.uses24HourClock = true;
  await app.setActive(true);

  expect(screen.getByText("16:00:00")).toBeOnTheScreen();
});

test("a time follows a change of zone while the app is open", async () => {
  const app = await openPiece(Time, { utcTimes: false });

  app.phone.localization.timeSettings.timeZone = "Asia/Tokyo";
  await app.advance(60_000);

  expect(screen.getByText("6:01:00 AM")).toBeOnTheScreen();
});

test("night mode recolours a screen that is open", async () => {
  const app = await openPiece(Ink);

  app.services.settings.setState({ nightMode: true });

  expect(await screen.findByText(readColour("ink", "night"))).toBeOnTheScreen();
});

test("the place is dropped when its permission is taken away in Settings", async () => {
  const app = await openPiece(Place);
  await screen.findByText("Your location");

  await app.setPermission("location", "blocked");

  expect(await screen.findByText("Nowhere")).toBeOnTheScreen();
});

test("a picker gives the value of the chosen option, even null", async () => {
  const onChange = jest.fn();
  const options = [
    { label: "No limit", value: null },
    { label: "500 km", value: 500 },
  ];
  await openPiece(() => (
    <PickerField label="Ceiling" options={options} value={500} onChange={onChange} />
  ));

  pickOption("Ceiling", "No limit");

  expect(onChange.mock.calls).toEqual([[null]]);
});

test.each([
  ["https://example.test/story", 1],
  ["tel:5550100", 0],
  ["skyglint://profile", 0],
])("a link to %s opens %d pages", async (url, count) => {
  const { user, phone } = await openPiece(() => <Link url={url} />);

  await user.press(screen.getByText("Open"));

  expect(phone.system.openUrl).toHaveBeenCalledTimes(count);
});

describe("a toast", () => {
  test("goes after three seconds", async () => {
    const app = await openPiece(Time);
    act(() => toast.info("Signed out"));
    expect(screen.getByText("Signed out")).toBeOnTheScreen();

    await app.advance(3000);

    expect(screen.queryByText("Signed out")).toBeNull();
  });

  test("is spoken each time that it is shown", async () => {
    await openPiece(Time);
    AccessibilityInfo.announceForAccessibility.mockClear();

    act(() => toast.error("No good"));
    act(() => toast.error("No good"));

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ["No good"],
      ["No good"],
    ]);
  });

  test("waits longer for its action, which closes it", async () => {
    const app = await openPiece(Time);
    const onPress = jest.fn();
    act(() => toast.info("Removed", { label: "Undo", onPress }));
    await app.advance(7000);

    await app.user.press(screen.getByRole("button", { name: "Undo" }));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText("Removed")).toBeNull();
  });
});

function* searchForever({ name }) {
  yield `Part of ${name}`;
  for (;;) yield;
}

test("a sliced search shows its first part early, and never another input's answer", async () => {
  const hook = renderHook((name) => useSlicedWork(searchForever, [{ name }]), {
    initialProps: "one",
  });
  await waitFor(() =>
    expect(hook.result.current).toEqual({ result: "Part of one", isDone: false }),
  );

  hook.rerender("two");

  expect(hook.result.current.result).toBeUndefined();
});

test("a sliced search is not repeated when its component renders again", async () => {
  const search = jest.fn(function* () {
    yield;
    return "Found";
  });
  const hook = renderHook(() => useSlicedWork(search, [{ name: "one" }]));
  await waitFor(() => expect(hook.result.current.isDone).toBe(true));

  hook.rerender();

  expect(search).toHaveBeenCalledTimes(1);
});
