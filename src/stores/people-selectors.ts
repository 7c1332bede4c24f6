import type { Goal, Person } from '@/domain/records';

import type { AppState } from './app-state';

export function selectPeople(state: AppState): Person[] {
  return state.catalog.people;
}

export function selectGoals(state: AppState): Goal[] {
  return state.catalog.goals;
}
