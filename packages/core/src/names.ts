import { deburr } from "es-toolkit";

/** A name's words, less their case, accents and punctuation. */
export function splitName(name: string): string[] {
  return deburr(name.toLowerCase()).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The same for "TURKSAT 5-A" and "Türksat 5a". */
export function toBareName(name: string): string {
  return splitName(name).join("");
}
