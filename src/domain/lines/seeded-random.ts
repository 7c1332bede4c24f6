const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns an unsigned 32-bit hash: FNV-1a, then MurmurHash3's finalizer to mix the low bits. */
export function hashText(text: string, seed = FNV_OFFSET_BASIS): number {
  let hash = seed;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/**
 * Returns the option whose id has the greatest hash (rendezvous hashing), or undefined without
 * options. Adding an option changes the result only when the added option wins.
 */
export function chooseOption<T extends { id: string }>(options: T[], seed: number): T | undefined {
  const hashes = options.map((option) => hashText(option.id, seed));
  return options[hashes.indexOf(Math.max(...hashes))];
}
