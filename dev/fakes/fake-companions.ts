import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  companionSnapshotSchema,
  type CardCommand,
  type CompanionSnapshot,
} from '@/domain/companions/protocol';
import type { Companions, QueuedCommand } from '@/services/companions';

interface FakeCompanionsState {
  snapshot: CompanionSnapshot | null;
  publishCount: number;
  queuedCommands: QueuedCommand[];
}

export interface FakeCompanions extends Companions {
  store: StoreApi<FakeCompanionsState>;
  /** Queues `command` as if the watch had sent it. */
  sendCommand(command: CardCommand): void;
  sendRawCommand(queuedCommand: QueuedCommand): void;
}

export function createFakeCompanions(): FakeCompanions {
  const listeners = new Set<() => void>();
  const store = createStore<FakeCompanionsState>(() => ({
    snapshot: null,
    publishCount: 0,
    queuedCommands: [],
  }));

  function sendRawCommand(queuedCommand: QueuedCommand): void {
    store.setState(({ queuedCommands }) => ({
      queuedCommands: [...queuedCommands, queuedCommand],
    }));
    listeners.forEach((listener) => listener());
  }

  return {
    store,
    sendRawCommand,
    sendCommand: (command) => sendRawCommand({ id: command.id, json: JSON.stringify(command) }),
    async publishSnapshot(json) {
      const snapshot = v.parse(companionSnapshotSchema, JSON.parse(json));
      store.setState(({ publishCount }) => ({ snapshot, publishCount: publishCount + 1 }));
    },
    listQueuedCommands: async () => store.getState().queuedCommands,
    async acknowledgeCommands(ids) {
      store.setState(({ queuedCommands }) => ({
        queuedCommands: queuedCommands.filter(({ id }) => !ids.includes(id)),
      }));
    },
    subscribeToCommands(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
