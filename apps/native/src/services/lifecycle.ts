import { AppState } from "react-native";

export interface Lifecycle {
  /** False in the background, and on iOS also behind a system prompt. */
  isActive(): boolean;
  onChange(listener: (active: boolean) => void): () => void;
}

export const deviceLifecycle: Lifecycle = {
  isActive: () => AppState.currentState === "active",
  onChange(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};
