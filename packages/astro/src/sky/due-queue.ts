import { SECOND_MS } from "../time";

/** Hands out indexes as they fall due, to the second, without looking at those that still wait. */
export interface DueQueue {
  add(index: number, dueMs: number): void;
  take(nowMs: number): number | undefined;
}

/** Every index below `count` starts out due. */
export function createDueQueue(count: number, startMs: number): DueQueue {
  const bySecond = new Map<number, number[]>();
  let second = Math.floor(startMs / SECOND_MS);
  let firstUntaken = 0;

  return {
    add(index, dueMs) {
      const dueSecond = Math.floor(dueMs / SECOND_MS);
      const waiting = bySecond.get(dueSecond);
      if (waiting) waiting.push(index);
      else bySecond.set(dueSecond, [index]);
    },
    take(nowMs) {
      if (firstUntaken < count) return firstUntaken++;
      for (; second * SECOND_MS <= nowMs; second++) {
        const index = bySecond.get(second)?.pop();
        if (index !== undefined) return index;
        bySecond.delete(second);
      }
      return undefined;
    },
  };
}
