import { fireEvent, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { Image } from "expo-image";

import { RelatedNews } from "@/components/news/related-news";
import { DAY_MS } from "@skyglint/astro/time";
import { formatNasaFeed } from "@skyglint/dev/feeds/nasa";
import { readColour } from "@skyglint/native/build-settings";

import { pressButton } from "../support/app/globe";
import { findRow, scrollDownTo } from "../support/app/lists";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog", "launch-schedule", "news"] });
const REBOOST = "Station Raises Its Orbit Ahead of a Busy Week";
const PICTURED = "![The station at dawn](https://example.org/dawn.jpg)\n\n_Credit: NASA_";
const DIARY = "The Hubble Space Telescope had a quiet day.";

beforeAll(async () => {
  const archive = range(1, 16).map((day) => ({
    title: `Hubble Diary, Day ${day}`,
    url: `https://example.org/diary/${day}/`,
    publishedAt: new Date(Date.UTC(2026, 10, day, 12)),
    summary: DIARY,
    html: `<p>${DIARY}</p><img src="https://example.org/diary/${day}.jpg">`,
  }));
  await server.scriptFeed({ path: "/nasa", body: formatNasaFeed(archive) });
  await server.runJob("news");
});

async function openArticle(title, options) {
  const app = await openApp(server, { route: "/news", ...options });
  await pressButton(app, title);
  await screen.findByRole("heading", { name: title });
  return app;
}

function openHubbleNews() {
  const extraRoutes = { related: () => <RelatedNews noradId={20580} /> };
  return openApp(server, { route: "/related", extraRoutes });
}

/** Changes an article on its way to the phone, to what the server itself would never send. */
function rewriteArticle(changes) {
  return async (request, init) => {
    const reply = await nodeFetch(request, init);
    if (!reply.url.includes("/news/")) return reply;
    return reply.constructor.json({ ...(await reply.json()), ...changes });
  };
}

test("a listed article credits its source and gives its age", async () => {
  await openApp(server, { route: "/news" });
  expect((await findRow(REBOOST)).getByText("NASA · 2 hours ago")).toBeOnTheScreen();
});

test("the list runs on past the first page, to articles old enough to show a date", async () => {
  await openApp(server, { route: "/news" });
  await screen.findByText(REBOOST);
  expect(await scrollDownTo("NASA · Nov 1, 2026")).toBeOnTheScreen();
});

test("a row whose picture does not load shows its summary in place of an empty frame", async () => {
  await openHubbleNews();
  const row = await findRow("Hubble Diary, Day 15");

  fireEvent(row.UNSAFE_getByType(Image), "error");

  expect(row.getByText(DIARY)).toBeOnTheScreen();
  expect(row.UNSAFE_queryByType(Image)).toBeNull();
});

test("a heading in a body's Markdown is drawn as one", async () => {
  await openArticle(REBOOST);
  expect(screen.getByRole("heading", { name: "Why the station needs a push" })).toBeOnTheScreen();
});

test("a body turns red in night mode", async () => {
  await openArticle(REBOOST, { settings: { nightMode: true } });
  expect(screen.getByText("2.1 kilometres higher")).toHaveStyle({
    color: readColour("ink", "night"),
  });
});

test("a picture in a body has its description and a smaller caption", async () => {
  await openArticle(REBOOST, { send: rewriteArticle({ bodyMd: PICTURED }) });
  expect(await screen.findByLabelText("The station at dawn")).toBeOnTheScreen();
  expect(screen.getByText("Credit: NASA")).toHaveStyle({ fontSize: 14 });
});

test("a picture in a body that does not load can be tried again", async () => {
  const app = await openArticle(REBOOST, { send: rewriteArticle({ bodyMd: PICTURED }) });
  fireEvent(await screen.findByLabelText("The station at dawn"), "error", { nativeEvent: {} });

  await pressButton(app, "Try again");

  expect(screen.getByLabelText("The station at dawn")).toBeOnTheScreen();
});

test("a web link in a body opens in the browser", async () => {
  const app = await openArticle(REBOOST);
  await app.user.press(screen.getByRole("link", { name: "flight schedule" }));
  expect(app.phone.system.openUrl).toHaveBeenCalledWith("https://example.org/station/schedule");
});

test("a double tap on a link in a body opens it once", async () => {
  const app = await openArticle(REBOOST);
  const link = screen.getByRole("link", { name: "flight schedule" });
  for (const timestamp of [0, 200]) {
    fireEvent.press(link, { nativeEvent: { pageX: 200, pageY: 300, timestamp } });
  }
  expect(app.phone.system.openUrl).toHaveBeenCalledTimes(1);
});

test.each(["tel:5550100", "skyglint://profile", "intent://scan", "/relative"])(
  "a link to %s does not open",
  async (url) => {
    const app = await openArticle(REBOOST, { send: rewriteArticle({ bodyMd: `[Tap](${url})` }) });
    await app.user.press(await screen.findByRole("link", { name: "Tap" }));
    expect(app.readToasts()).toEqual(["This link cannot be opened"]);
    expect(app.phone.system.openUrl).not.toHaveBeenCalled();
  },
);

test("a source that is not on the web does not open", async () => {
  const send = rewriteArticle({ source: "Elsewhere", url: "javascript:void(0)" });
  const app = await openArticle(REBOOST, { send });
  await pressButton(app, "Read at Elsewhere");
  expect(app.phone.system.openUrl).not.toHaveBeenCalled();
});

test("a summary says whose it is, and leads on to the publisher", async () => {
  const app = await openArticle("High Winds Put Tidewatch 3 on Hold");
  expect(screen.getByText(/^A summary by Southern Orbit/)).toBeOnTheScreen();

  await pressButton(app, "Read at Southern Orbit");

  expect(app.phone.system.openUrl).toHaveBeenCalledWith(
    "https://example.org/news/high-winds-put-tidewatch-3-on-hold/",
  );
});

test.each([
  ["satellite", "International Space Station", /1998-067A/],
  ["launch", "Progress MS-41", "Roscosmos"],
])("a tag opens its %s", async (_, tag, fact) => {
  await pressButton(await openArticle(REBOOST), tag);
  expect(await screen.findByText(fact)).toBeOnTheScreen();
});

test("related news shows an object's three latest articles, and more when asked", async () => {
  const app = await openHubbleNews();
  expect(await screen.findAllByText(/^Hubble /)).toHaveLength(3);

  await pressButton(app, "More news");

  expect(await screen.findByText("Hubble Diary, Day 11")).toBeOnTheScreen();
});

test("offline after a restart, an article that was only listed can be read in full", async () => {
  const app = await openApp(server, { route: "/news" });
  await app.waitUntilStored(REBOOST);
  await app.setOnline(false);
  await app.restart("/news");
  await screen.findByText("Offline. Showing a saved copy.");

  await pressButton(app, REBOOST);

  expect(await screen.findByText(/^Predictions settle within a day/)).toBeOnTheScreen();
});

test("the news is still there after a weekend offline", async () => {
  const app = await openApp(server, { route: "/news" });
  await app.waitUntilStored(REBOOST);
  await app.setOnline(false);
  const readRealTime = Date.now;
  const laterTime = jest.spyOn(Date, "now").mockImplementation(() => readRealTime() + 3 * DAY_MS);

  await app.restart("/news");

  expect(await screen.findByText(REBOOST).finally(() => laterTime.mockRestore())).toBeOnTheScreen();
});
