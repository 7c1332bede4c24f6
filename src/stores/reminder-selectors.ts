import { createSelector } from 'reselect';

import type { LineStyle } from '@/domain/lines/line-selection';
import { createZoneConverter, type ZoneConverter } from '@/domain/time-zones';

import type { AppState } from './app-state';
import { selectLineStyle } from './line-selectors';

/** What the text and the instant of every reminder depend on. */
export interface ReminderContext extends LineStyle {
  zoneConverter: ZoneConverter;
}

export function selectHasReminders(state: AppState): boolean {
  return state.catalog.habits.some((habit) => habit.reminderTime !== null);
}

export const selectReminderContext = createSelector(
  [selectLineStyle, (state: AppState) => state.timeZone],
  (lineStyle, timeZone): ReminderContext => ({
    ...lineStyle,
    zoneConverter: createZoneConverter(timeZone),
  }),
);
