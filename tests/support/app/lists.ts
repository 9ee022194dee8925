import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";

const STEP = 400;

/** Scrolls down the list that was opened last, a little at a time, until `find` gives something. */
function scrollDownUntil(find, wanted) {
  const list = within(screen.UNSAFE_getAllByType(FlashList.type).at(-1)).UNSAFE_getByType(
    ScrollView,
  );
  let y = 0;
  return waitFor(() => {
    const found = find();
    if (found) return found;
    y += STEP;
    fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y } } });
    throw new Error(`The list does not have ${wanted}.`);
  });
}

export function scrollDownTo(text) {
  return scrollDownUntil(() => screen.queryByText(text), `"${text}"`);
}

/** The texts that match, gathered by scrolling until there are at least `count`. */
export function readWholeList(pattern, count) {
  const texts = new Set();
  return scrollDownUntil(() => {
    for (const node of screen.queryAllByText(pattern)) texts.add(node.children.join(""));
    return texts.size >= count && [...texts];
  }, `${count} rows`);
}

/** Queries within the row, or the card, that holds this text. */
export async function findRow(name) {
  return within(await screen.findByRole("button", { name }));
}
