import { requireHingeModule } from '@/modules/hinge';
import type { Hinge } from '@/services/hinge';

import { getPosture, INITIAL_HINGE_STATE, reduceHingeEvent } from './hinge-state';

export function createHinge(): Hinge {
  const hingeModule = requireHingeModule();
  return {
    subscribe(listener) {
      let state = INITIAL_HINGE_STATE;
      listener.onPostureChange(getPosture(state));

      const subscription = hingeModule.addListener('onHingeEvent', (event) => {
        const previousState = state;
        state = reduceHingeEvent(previousState, event);

        const posture = getPosture(state);
        if (JSON.stringify(posture) !== JSON.stringify(getPosture(previousState))) {
          listener.onPostureChange(posture);
        }
        if (state.lastClosedAt !== null && state.lastClosedAt !== previousState.lastClosedAt) {
          listener.onClose(state.lastClosedAt);
        }
      });
      return () => subscription.remove();
    },
  };
}
