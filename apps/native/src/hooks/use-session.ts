import { type Session, sessionStore } from "@/lib/account/session";

import { useAppStore } from "./use-app-store";

export function useSession(): Session {
  return useAppStore(sessionStore, (session) => session);
}
