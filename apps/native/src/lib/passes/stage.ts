import { spanOfPass } from "@skyglint/astro/pass-list";
import type { Pass } from "@skyglint/astro/passes";

export type PassStage = "coming" | "up" | "over";

export function stageOfPass(pass: Pass, nowMs: number): PassStage {
  const { fromMs, toMs } = spanOfPass(pass);
  if (nowMs < fromMs) return "coming";
  return nowMs < toMs ? "up" : "over";
}

export function dropEnded<Listed extends Pass>(passes: Listed[], nowMs: number): Listed[] {
  return passes.filter((pass) => stageOfPass(pass, nowMs) !== "over");
}
