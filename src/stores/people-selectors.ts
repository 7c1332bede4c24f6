import type { Goal, Person } from '@/domain/records';

import type { AppState } from './app-state';

export function selectPeople(state: AppState): Person[] {
  return state.catalog.people;
}

export function selectGoals(state: AppState): Goal[] {
  return state.catalog.goals;
}

/** Whether a supporter, a goal or a personal word is stored, with or without Pro. */
export function selectHasPeopleEntries({ catalog }: AppState): boolean {
  const { people, goals, profile } = catalog;
  return people.length > 0 || goals.length > 0 || Boolean(profile?.personalWord);
}
