/** For a test that polls. The usual second is too short on a busy machine. */
export const PATIENTLY = { timeout: 50_000 };
