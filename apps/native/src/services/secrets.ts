import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

export interface Secrets {
  /** Rejects while the phone is locked. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export const deviceSecrets: Secrets = {
  get: getItemAsync,
  set: setItemAsync,
  remove: deleteItemAsync,
};
