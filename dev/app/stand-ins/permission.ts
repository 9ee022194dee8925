import type { Permission, PermissionState } from "@/services/permission";

export interface StandInPermission extends Permission {
  state: PermissionState;
  /** What the user will answer when prompted. */
  answer: PermissionState;
  prompts: number;
}

export function createStandInPermission(state: PermissionState): StandInPermission {
  const permission: StandInPermission = {
    state,
    answer: "granted",
    prompts: 0,
    check: async () => permission.state,
    async request() {
      if (permission.state === "askable") {
        permission.prompts += 1;
        permission.state = permission.answer;
      }
      return permission.state;
    },
  };
  return permission;
}
