import { createSelector } from 'reselect';

import { selectHabitSummaries } from '@/stores/selectors';

import { isWritable } from './habit-permissions';

/** The habits of the Habits tab. */
export const selectListedSummaries = createSelector([selectHabitSummaries], (summaries) =>
  summaries.filter(({ status }) => status !== 'archived'),
);

/** The listed habits that count toward the free limit. */
export const selectManualSummaries = createSelector([selectListedSummaries], (summaries) =>
  summaries.filter(({ habit }) => habit.kind === 'manual'),
);

export const selectWritableSummaries = createSelector([selectHabitSummaries], (summaries) =>
  summaries.filter(isWritable),
);

/** Excludes ring habits, which are archived by switching their ring off. */
export const selectArchivedSummaries = createSelector([selectHabitSummaries], (summaries) =>
  summaries.filter(({ habit, status }) => status === 'archived' && habit.kind === 'manual'),
);
