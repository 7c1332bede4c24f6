import { requireCompanionsModule } from '@/modules/companions';
import type { Companions } from '@/services/companions';

export function createNativeCompanions(): Companions {
  const nativeModule = requireCompanionsModule();
  return {
    publishSnapshot: (json) => nativeModule.publishSnapshot(json),
    async listQueuedCommands() {
      const jsonById = await nativeModule.readQueuedCommands();
      return Object.entries(jsonById).map(([id, json]) => ({ id, json }));
    },
    acknowledgeCommands: (ids) => nativeModule.acknowledgeCommands(ids),
    subscribeToCommands(listener) {
      const subscription = nativeModule.addListener('onCommandsQueued', listener);
      return () => subscription.remove();
    },
  };
}
