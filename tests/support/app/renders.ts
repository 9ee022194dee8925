import { screen } from "@testing-library/react-native";

function readProps() {
  return new Map(screen.UNSAFE_root.findAll(() => true).map((node) => [node, node.props]));
}

function readText(node) {
  return typeof node === "string" ? node : node.children.map(readText).join(" ");
}

/**
 * The text of the parts of the screen that rendered during an action. A component has rendered if it
 * has given its children new props.
 */
export function readRenderedText(action) {
  const before = readProps();
  action();

  function findRendered(node) {
    const children = node.children.filter((child) => typeof child !== "string");
    const hasRendered = children.some((child) => child.props !== before.get(child));
    return hasRendered ? [node] : children.flatMap(findRendered);
  }
  return findRendered(screen.UNSAFE_root).map(readText).join(" ");
}
