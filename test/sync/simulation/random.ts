import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** The same `seed` gives the same sequence. */
export function createRandom(seed: number) {
  let drawCount = 0;

  /** Returns an integer from 0 up to, but excluding, `limit`. */
  function drawInteger(limit: number) {
    return createHash('sha1').update(`${seed} ${drawCount++}`).digest().readUInt32BE() % limit;
  }

  return {
    drawInteger,
    drawBoolean: (probability = 0.5) => drawInteger(1000) < probability * 1000,
    /** `items` must not be empty. */
    drawItem: <T>(items: readonly T[]) => items[drawInteger(items.length)],
  };
}
