import { randomUUID } from "expo-crypto";

import type { System } from "@/services/system";

export function createBrowserSystem(openPanel: () => void): System {
  return {
    openSettings: async () => openPanel(),
    openUrl: async (url) => window.open(url, "_blank", "noopener"),
    async sharePicture(name, pngBase64) {
      const link = document.createElement("a");
      link.href = `data:image/png;base64,${pngBase64}`;
      link.download = `${name}.png`;
      link.click();
    },
    async editCalendarEvent({ title, notes, fromMs }) {
      window.alert(`New event: ${title}\n${new Date(fromMs).toLocaleString()}\n${notes}`);
      return true;
    },
    pickFile: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement("input"), { type: "file" });
        input.addEventListener("change", () => resolve(input.files?.[0] ?? null));
        input.addEventListener("cancel", () => resolve(null));
        input.click();
      }),
    keepAwake: () => () => {},
    randomUuid: randomUUID,
  };
}
