import { screen } from "@testing-library/react-native";

/** What the server holds, an object to a row, for working out what the app should show. */
export async function fetchOrbitingObjects(server) {
  const { objects } = (await server.api.get("/catalog")).body;
  const { elements } = (await server.api.get("/elements")).body;
  return elements.noradId.map((noradId) => {
    const index = objects.noradId.indexOf(noradId);
    return Object.fromEntries(
      Object.entries(objects).map(([field, column]) => [field, column[index]]),
    );
  });
}

/** Waits for the Globe to count this many objects, and gives the button that lists them. */
export function findCount(count) {
  return screen.findByRole("button", { name: count === 1 ? "1 object" : `${count} objects` });
}

export async function pressButton({ user }, name) {
  await user.press(await screen.findByRole("button", { name }));
}
