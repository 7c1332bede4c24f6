import { createSelector } from 'reselect';

import type { EntitlementPlan } from '@/domain/entitlement';
import { createZoneConverter } from '@/domain/time-zones';

import type { AppState } from './app-state';
import { selectHabitSummaries, selectIsPro } from './selectors';

/** The plan that grants Pro, or null while the Pro gate is closed. */
export function selectActivePlan(state: AppState): EntitlementPlan | null {
  return selectIsPro(state) ? (state.entitlement?.plan ?? null) : null;
}

/** The local date on which the paid period ends. Null when unknown, or past as in a grace period. */
export const selectPeriodEndDate = createSelector(
  [
    (state: AppState) => state.entitlement?.expiresAt,
    (state: AppState) => state.now,
    (state: AppState) => state.timeZone,
  ],
  (expiresAt, now, timeZone) =>
    expiresAt && expiresAt > now ? createZoneConverter(timeZone).getLocalDate(expiresAt) : null,
);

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
