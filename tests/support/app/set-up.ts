import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 30_000 });

// React records a stack for each element that it makes, which is slow at Jest's hundred frames.
Error.stackTraceLimit = 10;

// Replies from a real server arrive when they will, not inside `act`, so React is not to expect that.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
