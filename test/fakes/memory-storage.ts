import type { KeyValueStorage } from '@/services/key-value-storage';

export interface MemoryStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** The number of further writes that succeed. At 0, every write rejects. */
  remainingWriteCount: number;
}

export function createMemoryStorage(items: Iterable<[string, string]> = []): MemoryStorage {
  function countWrite(key: string): void {
    if (storage.remainingWriteCount <= 0) throw new Error(`Simulated write failure for "${key}"`);
    storage.remainingWriteCount -= 1;
  }

  const storage: MemoryStorage = {
    items: new Map(items),
    remainingWriteCount: Infinity,
    getItem: async (key) => storage.items.get(key) ?? null,
    getAllKeys: async () => [...storage.items.keys()],
    async setItem(key, value) {
      countWrite(key);
      storage.items.set(key, value);
    },
    async removeItem(key) {
      countWrite(key);
      storage.items.delete(key);
    },
  };
  return storage;
}
