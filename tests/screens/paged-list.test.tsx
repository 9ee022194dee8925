import { useInfiniteQuery } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";

import { PagedList } from "@/components/ui/paged-list";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { unwrap } from "@/lib/api-error";
import { BY_OFFSET } from "@/lib/query-client";

import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile();

const FIRST_PAGE = { moons: ["Io", "Europa"], nextOffset: 2 };
const LAST_PAGE = { moons: ["Europa", "Callisto"], nextOffset: null };

function Moons() {
  const { api } = useApp();
  const query = useInfiniteQuery({
    queryKey: ["moons"],
    queryFn: ({ pageParam }) => unwrap(api.GET(`/moons/${pageParam}`)),
    ...BY_OFFSET,
  });
  return (
    <PagedList
      query={query}
      rowsOf={(page) => page.moons}
      keyOf={String}
      renderItem={({ item }) => <Text>{item}</Text>}
      empty={<Text>No moons</Text>}
    />
  );
}

function openList(pagesByOffset, options) {
  async function send(request, init) {
    const offset = request.url.split("/moons/")[1];
    if (!offset) return nodeFetch(request, init);
    const page = pagesByOffset[offset];
    return page
      ? Response.json(page)
      : Response.json(
          { code: "rate_limited", message: "Slow down." },
          { status: 429, headers: { "Retry-After": "600" } },
        );
  }
  return openApp(server, {
    route: "/moons",
    extraRoutes: { "(details)/moons": Moons },
    send,
    ...options,
  });
}

test("a row that comes on two pages is listed once", async () => {
  await openList({ 0: FIRST_PAGE, 2: LAST_PAGE });

  await screen.findByText("Callisto");

  expect(screen.getAllByText("Europa")).toHaveLength(1);
});

test("a list with no rows shows its empty state", async () => {
  await openList({ 0: { moons: [], nextOffset: null } });

  expect(await screen.findByText("No moons")).toBeOnTheScreen();
});

test("a refused list shows the server's message", async () => {
  await openList({});

  expect(await screen.findByText("Slow down.")).toBeOnTheScreen();
});

test("a page that failed is tried again from the footer", async () => {
  const pages = { 0: FIRST_PAGE };
  const { user } = await openList(pages);
  await screen.findByText("The rest did not load.");

  pages[2] = LAST_PAGE;
  await user.press(screen.getByText("Try again"));

  expect(await screen.findByText("Callisto")).toBeOnTheScreen();
});

test("a list that failed offline fills by itself when the network is back", async () => {
  const app = await openList({ 0: LAST_PAGE }, { offline: true });
  await screen.findByText("No connection");

  await app.setOnline(true);

  expect(await screen.findByText("Callisto")).toBeOnTheScreen();
});

test("rows seen earlier are readable offline after a restart, under a banner", async () => {
  const app = await openList({ 0: LAST_PAGE });
  await app.waitUntilStored("Callisto");

  await app.setOnline(false);
  await app.restart("/moons");

  expect(await screen.findByText("Callisto")).toBeOnTheScreen();
  expect(await screen.findByText("Offline. Showing a saved copy.")).toBeOnTheScreen();
});

test("the app notices within 20 seconds that the server is back", async () => {
  let isDown = true;
  const send = (...request) =>
    isDown ? Promise.reject(new Error("refused")) : nodeFetch(...request);
  const app = await openApp(server, { send });
  const isReachable = () => app.services.api.connection.getState().reachable;
  await waitFor(() => expect(isReachable()).toBe(false));

  isDown = false;
  await app.advance(20_000);

  await waitFor(() => expect(isReachable()).toBe(true));
});
