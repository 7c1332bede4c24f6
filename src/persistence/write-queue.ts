import type { KeyValueStorage } from '@/services/key-value-storage';

/** A null `value` removes the key. Values are immutable, and serialized when they are written. */
interface Write {
  key: string;
  value: unknown;
}

/**
 * Applies writes one at a time, in order, so storage always holds a prefix of them.
 * A failed write stays at the head of the queue until a later `flush` succeeds.
 */
export interface WriteQueue {
  enqueue(key: string, value: unknown): void;
  /** Resolves when every queued write is stored. Rejects with the storage error. */
  flush(): Promise<void>;
  listPendingWrites(): readonly Write[];
}

export interface WriteListener {
  onSaved(): void;
  onSaveFailed(error: unknown): void;
}

export function createWriteQueue(storage: KeyValueStorage, listener: WriteListener): WriteQueue {
  const writes: Write[] = [];
  let activeFlush: Promise<void> | null = null;

  async function applyWrite({ key, value }: Write): Promise<void> {
    if (value === null) await storage.removeItem(key);
    else await storage.setItem(key, JSON.stringify(value));
  }

  async function applyWrites(): Promise<void> {
    try {
      for (let write = writes[0]; write; write = writes[0]) {
        await applyWrite(write);
        writes.shift();
      }
    } finally {
      activeFlush = null;
    }
  }

  function startFlush(): Promise<void> {
    const flushResult = applyWrites();
    flushResult.then(listener.onSaved, listener.onSaveFailed);
    return flushResult;
  }

  return {
    enqueue(key, value) {
      writes.push({ key, value });
      activeFlush ??= startFlush();
    },
    async flush() {
      if (writes.length > 0) await (activeFlush ??= startFlush());
    },
    listPendingWrites: () => writes,
  };
}
