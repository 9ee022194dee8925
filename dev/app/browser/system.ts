import { randomUUID } from "expo-crypto";

import type { System } from "@/services/system";

export function createBrowserSystem(openPanel: () => void): System {
  return {
    openSettings: async () => openPanel(),
    openUrl: async (url) => window.open(url, "_blank", "noopener"),
    async shareFile({ name, mimeType, text }) {
      const link = document.createElement("a");
      link.href = `data:${mimeType},${encodeURIComponent(text)}`;
      link.download = name;
      link.click();
    },
    keepAwake: () => () => {},
    randomUuid: randomUUID,
  };
}
