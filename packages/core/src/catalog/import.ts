import type { Context } from "../context";

export async function importCatalog(_context: Context): Promise<void> {}
