// Element sets that the user has pasted. They stay on the phone.
import { omit, sortBy } from "es-toolkit";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import { ElementSet } from "@skyglint/api/catalog/objects";
import { nameByNumber, type ParsedElementSet } from "@skyglint/astro/elements/element-set";
import { SECOND_MS } from "@skyglint/astro/time";

export const MAX_OWN_SETS = 200;
/** Above CelesTrak's temporary numbers, so that whatever keeps those out keeps these out too. */
const FIRST_OWN_ID = 999_000_000;

const OwnSet = z.object({
  /** What the app numbers the object while the catalog lacks it. It is never given out twice. */
  ownId: z.int(),
  /** As pasted. */
  noradId: z.int(),
  name: z.string(),
  intlDesignator: z.string(),
  elements: ElementSet.omit({ noradId: true }),
});
export type OwnSet = z.infer<typeof OwnSet>;

const OwnElements = z.object({
  /** In order of `ownId`. */
  sets: z.array(OwnSet),
  /** By `ownId`. They stand apart, since a change to the sets makes a new catalog. */
  downlinksHz: z.record(z.string(), z.int()),
  lastOwnId: z.int(),
});
export type OwnElements = z.infer<typeof OwnElements>;

export interface OwnElementsStore extends StoreApi<OwnElements> {
  /**
   * Gives the objects' sets as they are then stored, each the newest known. Past the limit, it stores
   * nothing and gives null.
   */
  add(parsed: ParsedElementSet[]): OwnSet[] | null;
  /** Gives a function that undoes it. */
  remove(set: OwnSet): () => void;
  setDownlink(ownId: number, downlinkHz: number | null): void;
}

/** Whether only this phone knows the object. */
export function isOwnObject(noradId: number): boolean {
  return noradId >= FIRST_OWN_ID;
}

/** The formats round one and the same epoch differently. */
export function isNewerEpoch(epochMs: number, thanMs: number): boolean {
  return epochMs > thanMs + SECOND_MS;
}

/** The catalog skips these numbers, and unrelated satellites borrow them before their launch. */
function isPlaceholder(noradId: number): boolean {
  return noradId === 0 || (noradId >= 70_000 && noradId < 100_000);
}

function isSameObject(a: ParsedElementSet, b: ParsedElementSet): boolean {
  return a.noradId === b.noradId && (a.name === b.name || !isPlaceholder(a.noradId));
}

function withSet(state: OwnElements, parsed: ParsedElementSet): OwnElements {
  const { sets, lastOwnId } = state;
  const old = sets.find((set) => isSameObject(set, parsed));
  if (!old) {
    const ownId = lastOwnId + 1;
    return { ...state, sets: [...sets, { ...parsed, ownId }], lastOwnId: ownId };
  }
  if (isNewerEpoch(old.elements.epochMs, parsed.elements.epochMs)) return state;
  const name = parsed.name === nameByNumber(parsed.noradId) ? old.name : parsed.name;
  return { ...state, sets: sets.map((set) => (set === old ? { ...old, ...parsed, name } : set)) };
}

export function createOwnElementsStore(services: Services): OwnElementsStore {
  const store = createStoredState(services, {
    key: "own-elements",
    schema: OwnElements,
    initial: { sets: [], downlinksHz: {}, lastOwnId: FIRST_OWN_ID },
  });

  function add(parsed: ParsedElementSet[]): OwnSet[] | null {
    let state = store.getState();
    for (const set of parsed) {
      state = withSet(state, set);
      if (state.sets.length > MAX_OWN_SETS) return null;
    }
    store.setState(state);
    return state.sets.filter((set) => parsed.some((other) => isSameObject(set, other)));
  }

  function setDownlink(ownId: number, downlinkHz: number | null): void {
    const others = omit(store.getState().downlinksHz, [String(ownId)]);
    store.setState({ downlinksHz: downlinkHz ? { ...others, [ownId]: downlinkHz } : others });
  }

  function remove(removed: OwnSet): () => void {
    const { ownId } = removed;
    const downlinkHz = store.getState().downlinksHz[ownId] ?? null;
    const listOthers = (): OwnSet[] =>
      store.getState().sets.filter((set) => !isSameObject(set, removed));
    store.setState({ sets: listOthers() });
    setDownlink(ownId, null);
    return () => {
      store.setState({ sets: sortBy([...listOthers(), removed], ["ownId"]) });
      setDownlink(ownId, downlinkHz);
    };
  }

  return { ...store, add, remove, setDownlink };
}
