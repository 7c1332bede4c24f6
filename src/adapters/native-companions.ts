import { companionsModule } from '@/modules/companions';
import type { Companions } from '@/services/companions';

export function createNativeCompanions(): Companions {
  return {
    publishSnapshot: (json) => companionsModule.publishSnapshot(json),
    async listQueuedCommands() {
      const jsonById = await companionsModule.readQueuedCommands();
      return Object.entries(jsonById).map(([id, json]) => ({ id, json }));
    },
    acknowledgeCommands: (ids) => companionsModule.acknowledgeCommands(ids),
    subscribeToCommands(listener) {
      const subscription = companionsModule.addListener('onCommandsQueued', listener);
      return () => subscription.remove();
    },
  };
}
