import { toast as showNativeToast } from "burnt";

import { haptics } from "./haptics";

const DURATION_S = 3;

/** iOS shows a single line, so keep to a few words. A longer message belongs in a `Banner`. */
export const toast = {
  success(title: string): void {
    haptics.success();
    showNativeToast({ title, preset: "done", duration: DURATION_S });
  },
  error(title: string): void {
    haptics.error();
    showNativeToast({ title, preset: "error", duration: DURATION_S });
  },
  info(title: string): void {
    showNativeToast({ title, preset: "none", duration: DURATION_S });
  },
};
