/** A fixed value, or the range that one is drawn from. */
export type Spread = number | [low: number, high: number];

export type Random = (spread: Spread) => number;

/** The same seed gives the same draws. It scrambles a counter, so that near seeds differ widely. */
export function createRandom(seed: number): Random {
  let counter = seed;
  return (spread) => {
    if (typeof spread === "number") return spread;
    counter = (counter + 0x9e3779b9) | 0;
    let bits = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    const [low, high] = spread;
    return low + ((high - low) * ((bits ^ (bits >>> 16)) >>> 0)) / 2 ** 32;
  };
}
