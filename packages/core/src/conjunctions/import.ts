import type { Context } from "../context";

export async function importConjunctions(_context: Context): Promise<void> {}
