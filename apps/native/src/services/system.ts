import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings, openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface System {
  /** Opens this app's page in the phone's Settings. */
  openSettings(): Promise<void>;
  /** Screens use `useOpenLink`, which checks the address first. */
  openUrl(url: string): Promise<unknown>;
  shareFile(file: SharedFile): Promise<void>;
  /** Keeps the display on until the returned function is called. */
  keepAwake(): () => void;
  randomUuid(): string;
}

export const deviceSystem: System = {
  openSettings,
  openUrl: openURL,
  async shareFile({ name, mimeType, text }) {
    // Names such as "SL-16 R/B" would otherwise be read as paths.
    const file = new File(Paths.cache, name.replace(/[^\w.-]+/g, "-"));
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  keepAwake() {
    const tag = randomUUID();
    const activated = activateKeepAwakeAsync(tag);
    return () => void activated.then(() => deactivateKeepAwake(tag));
  },
  randomUuid: randomUUID,
};
