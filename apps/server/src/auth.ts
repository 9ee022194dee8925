import type { Context } from "@skyglint/core/context";

export type Auth = object;

export interface AuthOptions {
  /** Chooses an address's sign-in code. Where it gives none, the code is random. */
  chooseCode?: (email: string) => string | undefined;
}

export function createAuth(_context: Context, _options: AuthOptions): Auth {
  return {};
}
