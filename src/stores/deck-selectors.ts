import { createSelector } from 'reselect';

import { findNextDeck, getDeckStatus } from '@/domain/deck-status';

import { selectDeck, selectHabitSummaries, selectSchedules, selectToday } from './selectors';

export const selectDeckStatus = createSelector([selectDeck, selectHabitSummaries], getDeckStatus);

export const selectNextDeck = createSelector([selectSchedules, selectToday], (schedules, today) =>
  findNextDeck([...schedules.values()], today),
);
