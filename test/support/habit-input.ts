import type { HabitInput } from '@/domain/habits';
import { EVERY_DAY } from '@/domain/weekdays';

export function buildHabitInput(overrides: Partial<HabitInput> = {}): HabitInput {
  return {
    title: 'Stretch',
    word: 'Stretch',
    sceneId: 'blossom',
    weekdays: EVERY_DAY,
    reminderTime: null,
    personId: null,
    reason: null,
    ...overrides,
  };
}
