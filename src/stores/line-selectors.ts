import { createSelector, createStructuredSelector } from 'reselect';

import { getHeadlineWord } from '@/domain/lines/headline-word';
import { getCardLine } from '@/domain/lines/line-selection';

import type { AppState } from './app-state';
import { selectTodaySteps } from './health-selectors';
import { selectGoals, selectPeople } from './people-selectors';
import {
  selectFirstName,
  selectHabitSummary,
  selectIsPro,
  selectToday,
  selectVoice,
} from './selectors';

export interface CardText {
  word: string;
  line: string;
}

const EMPTY_CARD_TEXT: CardText = { word: '', line: '' };

/** The personal word in effect, which is null while the Pro gate is closed. */
export function selectPersonalWord(state: AppState): string | null {
  const { profile } = state.catalog;
  return profile && selectIsPro(state) ? profile.personalWord : null;
}

export const selectLineStyle = createStructuredSelector({
  voice: selectVoice,
  firstName: selectFirstName,
});

const selectLineContext = createStructuredSelector({
  voice: selectVoice,
  firstName: selectFirstName,
  today: selectToday,
  isPro: selectIsPro,
  people: selectPeople,
  goals: selectGoals,
  stepCount: selectTodaySteps,
});

/** The word and line of a habit's card today. Both are empty for an unknown `habitId`. */
export const selectCardText = createSelector(
  [selectHabitSummary, (state: AppState) => selectLineContext(state), selectPersonalWord],
  (summary, context, personalWord): CardText => {
    if (!summary) return EMPTY_CARD_TEXT;
    return {
      word: getHeadlineWord(summary.habit, context.today, personalWord),
      line: getCardLine(summary, context),
    };
  },
);
