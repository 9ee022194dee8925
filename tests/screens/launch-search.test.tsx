import { screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../support/app/globe";
import { scrollDownTo } from "../support/app/lists";
import { openApp } from "../support/app/open-app";
import { pickOption } from "../support/app/picker";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog", "past-launches"] });

async function openSearch(typed = {}) {
  const app = await openApp(server, { route: "/launch-search" });
  for (const [label, text] of Object.entries(typed)) {
    await app.user.paste(await screen.findByLabelText(label), text);
  }
  return app;
}

async function openCalendar() {
  const app = await openSearch();
  await pressButton(app, "Dates, in UTC");
  return app;
}

async function tapDay(app, month, day, year) {
  pickOption("Year", String(year));
  pickOption("Month", month);
  await pressButton(app, `${month} ${day}, ${year}`);
}

test.each([
  [{ Designator: "1998-067a" }],
  [{ Designator: " 98067A " }],
  [{ Vehicle: "proton", Site: "baikonur", Designator: "1998" }],
])("typing %j finds the launch of the ISS", async (typed) => {
  await openSearch(typed);
  await screen.findByText("1 launch");
  expect(screen.getByText("ISS (ZARYA)")).toBeOnTheScreen();
});

test("a range takes in both its ends, whichever is tapped first", async () => {
  const app = await openCalendar();

  await tapDay(app, "Jul", 10, 1962);
  await tapDay(app, "Mar", 17, 1958);

  await screen.findByText("VANGUARD 1");
  expect(screen.getByText("TELSTAR 1")).toBeOnTheScreen();
  expect(screen.getByText("2 launches")).toBeOnTheScreen();
});

test("the calendar marks the days of a range, and no others", async () => {
  const app = await openCalendar();

  await pressButton(app, "Jan 10, 2027");
  await pressButton(app, "Jan 12, 2027");

  const marked = screen.getAllByRole("button", { selected: true });
  expect(marked).toHaveLength(3);
  for (const day of marked) expect(day).toHaveAccessibleName(/^Jan 1[012], 2027$/);
});

test("the calendar goes no further back than 1957", async () => {
  await openCalendar();
  pickOption("Year", "1957");
  expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
});

test("a result is dated in UTC, like the day that found it", async () => {
  const app = await openCalendar();
  await tapDay(app, "Dec", 23, 2026);
  await screen.findByText("1 launch");
  expect(screen.getByLabelText("Dec 23, 2026, 01:12 UTC")).toBeOnTheScreen();
});

test("text that is no designator is explained beside its field, and finds nothing", async () => {
  const app = await openSearch({ Designator: "1998-067" });
  await screen.findByText("ISS (ZARYA)");

  await app.user.paste(screen.getByLabelText("Designator"), "hubble");

  expect(await screen.findByRole("alert")).toHaveTextContent(/such as 1998-067A/);
  await waitFor(() => expect(screen.queryByText("ISS (ZARYA)")).not.toBeOnTheScreen());
});

test("a search that finds nothing can be cleared", async () => {
  const app = await openSearch({ Vehicle: "%" });
  await screen.findByText("No launches found");

  await pressButton(app, "Clear search");

  expect(await screen.findByText(/^\d+ launches$/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Vehicle")).toHaveDisplayValue("");
});

test("results run on past the first page", async () => {
  await openSearch();
  await screen.findByText(/^\d+ launches$/);
  expect(await scrollDownTo("VANGUARD 1")).toBeOnTheScreen();
});
