import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 15_000 });

// Replies from a real server arrive when they will, not inside `act`, so React is not to expect that.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
