import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";

const STEP = 400;

/** Scrolls down the list that was opened last, a little at a time, until it shows this text. */
export function scrollDownTo(text) {
  const list = within(screen.UNSAFE_getAllByType(FlashList.type).at(-1)).UNSAFE_getByType(
    ScrollView,
  );
  let y = 0;
  return waitFor(() => {
    const found = screen.queryByText(text);
    if (found) return found;
    y += STEP;
    fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y } } });
    throw new Error(`The list has no "${text}".`);
  });
}

/** Queries within the row, or the card, that holds this text. */
export async function findRow(name) {
  return within(await screen.findByRole("button", { name }));
}
