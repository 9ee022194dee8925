import { ARC_FLOATS, clearArc } from "../orbit/arcs";

export const NONE = -1;
const INITIAL_CAPACITY = 5120;

/** The objects that are up or about to rise. Each keeps its slot until it has set. */
export interface SkySlots {
  /** An arc in the local frame for each slot. A larger array replaces it when the slots run out. */
  arcs: Float32Array;
  /** By slot, or `NONE`. It grows as slots come into use. */
  objectIndexes: number[];
  /** By object index, or `NONE`. */
  slotOf: Int32Array;
  free: number[];
}

export function createSkySlots(objectCount: number): SkySlots {
  return {
    arcs: new Float32Array(INITIAL_CAPACITY * ARC_FLOATS),
    objectIndexes: [],
    slotOf: new Int32Array(objectCount).fill(NONE),
    free: [],
  };
}

export function growArray(values: Float32Array, length: number): Float32Array {
  const grown = new Float32Array(length);
  grown.set(values);
  return grown;
}

/** The slot that an object holds, or else a free one. */
export function takeSlot(slots: SkySlots, index: number): number {
  if (slots.slotOf[index] !== NONE) return slots.slotOf[index]!;
  const slot = slots.free.pop() ?? slots.objectIndexes.length;
  if (slot * ARC_FLOATS === slots.arcs.length) {
    slots.arcs = growArray(slots.arcs, 2 * slots.arcs.length);
  }
  slots.objectIndexes[slot] = index;
  slots.slotOf[index] = slot;
  return slot;
}

export function releaseSlot(slots: SkySlots, index: number): void {
  const slot = slots.slotOf[index]!;
  if (slot === NONE) return;
  clearArc(slots.arcs, slot);
  slots.objectIndexes[slot] = NONE;
  slots.slotOf[index] = NONE;
  slots.free.push(slot);
}
