import type { Entitlement } from '@/domain/entitlement';

import type { AppState } from './app-state';
import { selectHabitSummaries, selectIsPro } from './selectors';

/** The plan that grants Pro, or null while the Pro gate is closed. */
export function selectActivePlan(state: AppState): Entitlement['plan'] {
  return selectIsPro(state) ? (state.entitlement?.plan ?? null) : null;
}

/** True when the Pro gate is closed only because the store has not answered for over 7 days. */
export function selectIsProUnconfirmed(state: AppState): boolean {
  return state.entitlement?.active === true && !selectIsPro(state);
}

/** True when the store has confirmed that Pro is off and habits exceed the free limit. */
export function selectMustChooseFour(state: AppState): boolean {
  if (state.entitlement?.active !== false) return false;
  return selectHabitSummaries(state).some(
    ({ habit, status }) => habit.kind === 'manual' && status === 'readOnly',
  );
}
