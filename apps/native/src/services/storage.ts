import { createMMKV } from "react-native-mmkv";

export interface Storage {
  getString(key: string): string | undefined;
  getBuffer(key: string): ArrayBuffer | undefined;
  /** Throws if the phone is full. A buffer is stored whole, so slice a view of one first. */
  set(key: string, value: string | ArrayBuffer): void;
  remove(key: string): void;
  /** Gives back the space that replaced values took. */
  trim(): void;
}

export function openStorage(id: string): Storage {
  return createMMKV({ id });
}
