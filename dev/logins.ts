import type { Context } from "@skyglint/core/context";

export const TEST_CODE = "424242";

export const TEST_LOGINS: { email: string; handle: string }[] = [];

export function chooseTestCode(email: string): string | undefined {
  return TEST_LOGINS.some((login) => login.email === email) ? TEST_CODE : undefined;
}

export async function seedPlayers(_context: Context): Promise<void> {}
