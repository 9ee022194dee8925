import { z } from "zod";

/** What a stand-in feed says in place of its usual answer. */
export const ScriptedReply = z.object({
  /** It answers each request whose path and query start with this, such as `/celestrak/pub`. */
  path: z.string().startsWith("/"),
  status: z.int().min(200).max(599).default(200),
  headers: z.record(z.string(), z.string()).default({}),
  body: z.string().default(""),
  /** Never answer. */
  hang: z.boolean().default(false),
});
export type ScriptedReply = z.input<typeof ScriptedReply>;
