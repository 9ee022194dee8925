// The newer interface needs access to the calendar even to show the editor.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings, openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

/** From this version, as on Android, the event editor needs no permission. */
const MIN_IOS_WITH_FREE_EDITOR = 17;

export interface CalendarEvent {
  title: string;
  notes: string;
  fromMs: number;
  toMs: number;
}

interface PickedFile {
  name: string;
  /** In bytes, so that a huge one can be refused unread. */
  size: number;
  text(): Promise<string>;
}

export interface System {
  /** Opens this app's page in the phone's Settings. */
  openSettings(): Promise<void>;
  /** Screens use `useOpenLink`, which checks the address first. */
  openUrl(url: string): Promise<unknown>;
  sharePicture(name: string, pngBase64: string): Promise<void>;
  /** Opens the system's editor on a new event. Gives false if the user does not allow that. */
  editCalendarEvent(event: CalendarEvent): Promise<boolean>;
  /** Null if the user chooses none. */
  pickFile(): Promise<PickedFile | null>;
  /** Keeps the display on until the returned function is called. */
  keepAwake(): () => void;
  randomUuid(): string;
}

export const deviceSystem: System = {
  openSettings,
  openUrl: openURL,
  async sharePicture(name, pngBase64) {
    // Names such as "SL-16 R/B" would otherwise be read as paths.
    const file = new File(Paths.cache, `${name.replace(/[^\w-]+/g, "-")}.png`);
    file.write(pngBase64, { encoding: "base64" });
    await shareAsync(file.uri, { mimeType: "image/png" });
  },
  async editCalendarEvent({ title, notes, fromMs, toMs }) {
    const mustAsk =
      Platform.OS === "ios" && Number.parseInt(Platform.Version, 10) < MIN_IOS_WITH_FREE_EDITOR;
    if (mustAsk && !(await requestCalendarPermissionsAsync()).granted) return false;
    const dates = { startDate: new Date(fromMs), endDate: new Date(toMs) };
    await createEventInCalendarAsync({ title, notes, ...dates });
    return true;
  },
  async pickFile() {
    // Of any type, since the systems know none for ".tle".
    const { result: file } = await File.pickFileAsync();
    if (!file) return null;
    // Android gives a document's id: "primary:keps.tle", or one with no name in it, such as "msf:31".
    const name = /[^:]+\.\w+$/.exec(file.name)?.[0] ?? "Your file";
    return { name, size: file.size, text: () => file.text() };
  },
  keepAwake() {
    const tag = randomUUID();
    const activated = activateKeepAwakeAsync(tag);
    return () => void activated.then(() => deactivateKeepAwake(tag));
  },
  randomUuid: randomUUID,
};
