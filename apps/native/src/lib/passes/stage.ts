import type { Pass } from "@skyglint/astro/passes/passes";

export type PassStage = "coming" | "up" | "over";

export function stageOfPass({ riseMs, setMs }: Pass, nowMs: number): PassStage {
  if (riseMs !== null && nowMs < riseMs) return "coming";
  return setMs === null || nowMs < setMs ? "up" : "over";
}

export function dropEnded<Listed extends Pass>(passes: Listed[], nowMs: number): Listed[] {
  return passes.filter((pass) => stageOfPass(pass, nowMs) !== "over");
}
