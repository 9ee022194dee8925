import { createStore } from "zustand/vanilla";

export interface Toast {
  /** Tells a repeated message from the one before it. */
  id: number;
  kind: "success" | "error" | "info";
  message: string;
  action?: { label: string; onPress(): void };
}

export const toastStore = createStore<{ current: Toast | null }>(() => ({ current: null }));

let nextId = 0;

function show(kind: Toast["kind"], message: string, action?: Toast["action"]): void {
  toastStore.setState({ current: { id: nextId++, kind, message, action } });
}

/** One shows at a time, for a few seconds. A message that must be read belongs in a `Banner`. */
export const toast = {
  success: (message: string): void => show("success", message),
  error: (message: string): void => show("error", message),
  info: (message: string, action?: Toast["action"]): void => show("info", message, action),
  dismiss: (): void => toastStore.setState({ current: null }),
};
