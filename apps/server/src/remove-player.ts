// npm run remove-player -- ID
import { PlayerChoice } from "@skyglint/api/friends";
import { removePlayer } from "@skyglint/core/account/lifecycle";
import { Refusal } from "@skyglint/core/refusal";
import { closeDatabase, openDatabase } from "@skyglint/db/client";

import { runCommand } from "./command";

function readPlayerId(): string {
  const [typed, ...more] = process.argv.slice(2);
  const { data } = PlayerChoice.safeParse({ playerId: typed?.trim() });
  if (data && more.length === 0) return data.playerId;
  throw new Refusal("invalid_request", "Give one player's id, as it stands in the report.");
}

await runCommand(async (config) => {
  const playerId = readPlayerId();
  const db = openDatabase(config.DATABASE_URL, () => {});
  const handle = await removePlayer({ db }, playerId).finally(() => closeDatabase(db));
  process.stdout.write(`Removed ${handle} and all their data.\n`);
});
