import type { Unsubscribe } from '@/services/lifecycle';
import { closeDayOnFold } from '@/stores/fold-actions';
import type { Runtime } from '@/stores/runtime';

/** Keeps `posture` current, and closes a finished day when the phone is folded. */
export function startHingeUpdates(runtime: Runtime): Unsubscribe {
  return runtime.services.hinge.subscribe({
    onPostureChange: (posture) => runtime.store.setState({ posture }),
    onClose: (closedAt) => closeDayOnFold(runtime, closedAt),
  });
}
