import { screen } from "@testing-library/react-native";

function readProps() {
  return new Map(screen.UNSAFE_root.findAll(() => true).map((node) => [node, node.props]));
}

/**
 * The names of the components at which renders began during an action. A component that renders gives
 * its children new props, so those are the ones that did that without getting new props themselves.
 */
export function listRenders(action) {
  const before = readProps();
  action();

  function findOrigins(node) {
    const children = node.children.filter((child) => typeof child !== "string");
    const hasRendered = children.some((child) => child.props !== before.get(child));
    return hasRendered ? [node.type.name] : children.flatMap(findOrigins);
  }
  return [...new Set(findOrigins(screen.UNSAFE_root))];
}
