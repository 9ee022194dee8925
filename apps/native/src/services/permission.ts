/** Once "blocked", the system shows no more prompts and only its Settings app can grant it. */
export type PermissionState = "granted" | "askable" | "blocked";

export interface Permission {
  check(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}

interface SystemAnswer {
  granted: boolean;
  canAskAgain: boolean;
}

// Expo's `status` is no guide: Android calls notifications "denied" before the first prompt.
function toState({ granted, canAskAgain }: SystemAnswer): PermissionState {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "blocked";
}

export function adaptPermission(
  check: () => Promise<SystemAnswer>,
  request: () => Promise<SystemAnswer>,
): Permission {
  return { check: () => check().then(toState), request: () => request().then(toState) };
}
