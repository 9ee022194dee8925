import { uniq } from "es-toolkit";

import type { Transmitter } from "@skyglint/api/radio";

/** The range of the standard CTCSS tones. */
const MIN_TONE_HZ = 67;
const MAX_TONE_HZ = 254.1;

const NO_TONE = /\b(?:no|without) (?:CTCSS|PL|tone)\b/i;
/** "CTCSS 67.0", "88.5Hz" or "67.0 PL", but not the start of "tone 145.850 MHz". */
const TONE =
  /\b(?:CTCSS|PL|tone)[ :]*(\d+(?:[.,]\d)?)(?![.,]?\d| *[kM]Hz)|(\d+(?:[.,]\d+)?) *(?:Hz|PL|CTCSS)\b/gi;
const TRAILING_TONE = /[,( ]+(?:CTCSS|PL|tone) [\d.]+ ?Hz\)?$/i;
const CLAUSE_END = /[;()]|, | and | then /i;
/** A short burst of an arming tone switches a repeater on. It does not open it. */
const ARMING = /\barm|activat|timer|wake/i;

function readTonesHz(clauses: string[]): number[] {
  const matches = clauses.flatMap((clause) => [...clause.matchAll(TONE)]);
  const figures = matches.map(([, after, before = ""]) =>
    Number((after ?? before).replace(",", ".")),
  );
  return uniq(figures.filter((hz) => hz >= MIN_TONE_HZ && hz <= MAX_TONE_HZ));
}

/**
 * The tone to send: "67.0 Hz", "67.0 Hz, 74.4 Hz to arm" or "None". It is null where the description
 * names none or leaves a doubt, since a wrong tone costs the whole pass.
 */
export function formatTone({ description, uplinkHz }: Transmitter): string | null {
  if (uplinkHz === null) return null;
  const clauses = description.split(CLAUSE_END);
  const access = readTonesHz(clauses.filter((clause) => !ARMING.test(clause)));
  const arming = readTonesHz(clauses.filter((clause) => ARMING.test(clause)));
  const tones = [
    ...access.map((hz) => `${hz.toFixed(1)} Hz`),
    ...arming.map((hz) => `${hz.toFixed(1)} Hz to arm`),
  ];
  if (NO_TONE.test(description)) return tones.length === 0 ? "None" : null;
  return access.length > 1 || arming.length > 1 ? null : tones.join(", ") || null;
}

/** The description, for where the tone is shown beside it. */
export function describeWithoutTone(transmitter: Transmitter): string {
  const { description } = transmitter;
  return formatTone(transmitter) ? description.replace(TRAILING_TONE, "") : description;
}
