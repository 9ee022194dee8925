import { generateHandle } from "@skyglint/core/account/profile";
import type { Context } from "@skyglint/core/context";
import { acceptRequest, sendRequest } from "@skyglint/core/friends/requests";
import { claimHandle, selectUserByEmail, upsertUser } from "@skyglint/db/queries/account/users";

import { type CheckInPlan, listCatchable, seedCheckIns } from "./sample/check-ins";

export const TEST_CODE = "424242";

interface TestLogin extends CheckInPlan {
  email: string;
  handle: string;
  /** This player's relation to the first one. */
  relation?: "friend" | "incoming";
}

interface Account {
  id: string;
  isNew: boolean;
}

export const TEST_LOGINS: TestLogin[] = [
  {
    email: "vera@skyglint.test",
    handle: "VeraLooksUp",
    place: { latDeg: 52.37, lonDeg: 4.9 },
    noradIds: [25544, 27607, 27386],
    setIds: ["navigation", "break_ups", "decades", "countries", "rockets"],
  },
  {
    email: "kenji@skyglint.test",
    handle: "kenji_73",
    place: { latDeg: 35.68, lonDeg: 139.69 },
    noradIds: [25544, 44909, 48274, 7530],
    setIds: ["landmarks", "purposes"],
    relation: "friend",
  },
  {
    email: "amara@skyglint.test",
    handle: "AmaraZenith",
    place: { latDeg: -1.29, lonDeg: 36.82 },
    noradIds: [20580, 48274],
    setIds: ["kinds", "landmarks"],
    relation: "friend",
  },
  {
    email: "mateo@skyglint.test",
    handle: "CruzDelSur",
    place: { latDeg: -33.45, lonDeg: -70.67 },
    noradIds: [25544, 16908],
    setIds: ["landmarks"],
    relation: "incoming",
  },
  {
    email: "ingrid@skyglint.test",
    handle: "polar_ingrid",
    place: { latDeg: 69.65, lonDeg: 18.96 },
    noradIds: [57166],
    setIds: ["break_ups"],
  },
];

export function chooseTestCode(email: string): string | undefined {
  return TEST_LOGINS.some((login) => login.email === email) ? TEST_CODE : undefined;
}

async function ensureAccount(context: Context, { email, handle }: TestLogin): Promise<Account> {
  const user = await selectUserByEmail(context.db, email);
  if (user) return { id: user.id, isNew: false };
  const userId = await upsertUser(context.db, email, await generateHandle(context));
  await claimHandle(context.db, userId, handle);
  return { id: userId, isNew: true };
}

/** Adds what is missing, and leaves the handles and friends that a developer has changed. */
export async function seedPlayers(context: Context): Promise<void> {
  const catchable = await listCatchable(context);
  let first: Account | undefined;
  for (const login of TEST_LOGINS) {
    const account = await ensureAccount(context, login);
    first ??= account;
    if (login.relation && (account.isNew || first.isNew)) {
      await sendRequest(context, account.id, first.id);
      if (login.relation === "friend") await acceptRequest(context, first.id, account.id);
    }
    await seedCheckIns(context, account.id, login, catchable);
  }
}
