import assert from 'node:assert/strict';

import { findRecord } from '@/domain/catalog';
import { addDays, type LocalDate } from '@/domain/dates';
import { EVERY_DAY } from '@/domain/weekdays';
import { closeDay, correctCard, reopenDay, undoCardAction } from '@/stores/deck-actions';
import { buildBackupText } from '@/stores/export-actions';
import {
  archiveHabits,
  createHabit,
  deleteHabit,
  pauseHabits,
  reorderHabits,
  restoreHabit,
  resumeHabits,
  updateHabit,
} from '@/stores/habit-actions';
import { purgeDeletedCards, updateCheckpoint } from '@/stores/history-actions';
import { deletePerson, saveGoal, savePerson } from '@/stores/people-actions';
import { createProfile, updateProfile } from '@/stores/profile-actions';

import { buildExpectation } from './expectations';
import type { Random } from './random';
import type { SimulatedDevice, Simulation } from './simulation-state';
import { buildHabitInput } from '../../support/habit-input';
import { completeToday, readCard, skipToday, type TestRuntime } from '../../support/test-runtime';
import { importBackup } from '../support/devices';

export interface EventContext {
  simulation: Simulation;
  random: Random;
  device: SimulatedDevice;
  runtime: TestRuntime;
}

export interface SimulationEvent {
  /** The relative frequency. */
  weight: number;
  apply(context: EventContext): unknown;
}

/** Builds an event that acts on one of the device's habits, if it has any. */
function buildHabitEvent(
  weight: number,
  applyToHabit: (context: EventContext, habitId: string) => unknown,
): SimulationEvent {
  return {
    weight,
    apply(context) {
      const { habits } = context.runtime.store.getState().catalog;
      return habits.length > 0 && applyToHabit(context, context.random.drawItem(habits).id);
    },
  };
}

function addExpectation(
  { device, runtime }: EventContext,
  habitId: string,
  completedDate?: LocalDate,
) {
  device.unsyncedExpectations.push(
    buildExpectation(runtime.store.getState().catalog, habitId, completedDate),
  );
}

/** Events that need no network. They also happen while the same device is syncing. */
export const EDIT_EVENTS: Record<string, SimulationEvent> = {
  completeCard: buildHabitEvent(14, async (context, habitId) => {
    const { today } = context.runtime.store.getState();
    if ((await completeToday(context.runtime, habitId)) === 'applied')
      addExpectation(context, habitId, today);
  }),
  skipCard: buildHabitEvent(10, ({ runtime }, habitId) => skipToday(runtime, habitId)),
  undoSwipe: {
    weight: 5,
    apply({ device, runtime }) {
      const { undo } = runtime.store.getState();
      undoCardAction(runtime);
      device.unsyncedExpectations = device.unsyncedExpectations.filter(
        ({ habitId, completedDate }) => habitId !== undo?.habitId || completedDate !== undo.date,
      );
    },
  },
  correctCard: buildHabitEvent(6, async (context, habitId) => {
    const { simulation, random, runtime } = context;
    const date = addDays(runtime.store.getState().today, -random.drawInteger(4));
    const wasDone = (await readCard(runtime, habitId, date))?.state === 'done';
    if (!(await correctCard(runtime, { habitId, date }, !wasDone))) return;

    if (wasDone) simulation.editLog.unmarkedCards.push({ habitId, date });
    else addExpectation(context, habitId, date);
  }),
  closeOrReopenDay: {
    weight: 2,
    apply: ({ random, runtime }) =>
      random.drawBoolean(0.3) ? closeDay(runtime) : reopenDay(runtime),
  },
  createHabit: {
    weight: 4,
    apply(context) {
      const habitId = createHabit(context.runtime, buildHabitInput({ title: 'New habit' }));
      if (habitId) addExpectation(context, habitId);
    },
  },
  editHabit: buildHabitEvent(3, ({ random, runtime }, habitId) => {
    const weekdays = random.drawItem([EVERY_DAY, EVERY_DAY - 1]);
    updateHabit(
      runtime,
      habitId,
      buildHabitInput({ title: `Title ${random.drawInteger(100)}`, weekdays }),
    );
  }),
  reorderHabits: buildHabitEvent(1, ({ runtime }, habitId) => reorderHabits(runtime, [habitId])),
  pauseHabit: buildHabitEvent(1, ({ runtime }, habitId) => pauseHabits(runtime, [habitId], null)),
  resumeHabit: buildHabitEvent(2, ({ runtime }, habitId) => resumeHabits(runtime, [habitId])),
  archiveHabit: buildHabitEvent(1, ({ runtime }, habitId) => archiveHabits(runtime, [habitId])),
  restoreHabit: buildHabitEvent(1, ({ runtime }, habitId) => restoreHabit(runtime, habitId)),
  deleteHabit: buildHabitEvent(3, (context, habitId) => {
    deleteHabit(context.runtime, habitId);
    addExpectation(context, habitId);
  }),
  enterName: {
    weight: 2,
    apply({ random, runtime }) {
      const firstName = `Name ${random.drawInteger(100)}`;
      if (runtime.store.getState().catalog.profile) updateProfile(runtime, { firstName });
      else createProfile(runtime, firstName);
    },
  },
  addOrDeletePerson: {
    weight: 2,
    apply({ runtime }) {
      const [person] = runtime.store.getState().catalog.people;
      if (person) deletePerson(runtime, person.id);
      else savePerson(runtime, { name: 'Sam', relation: 'child' });
    },
  },
  addGoal: {
    weight: 1,
    apply: ({ runtime }) => saveGoal(runtime, { reasonText: 'To hike in June.' }),
  },
  exportBackup: buildHabitEvent(3, async ({ simulation, runtime }) =>
    simulation.backupTexts.push(await buildBackupText(runtime)),
  ),
  importBackup: {
    weight: 3,
    async apply(context) {
      const { simulation, random, runtime } = context;
      if (simulation.backupTexts.length === 0) return;

      const previousHabits = runtime.store.getState().catalog.habits;
      const backupText = random.drawItem(simulation.backupTexts);
      await importBackup(runtime, backupText);
      for (const { id } of JSON.parse(backupText).catalog.habits) {
        assert.ok(findRecord(runtime.store.getState().catalog.habits, id), `${id} is not imported`);
        if (!findRecord(previousHabits, id)) addExpectation(context, id);
      }
    },
  },
  maintainStorage: {
    weight: 8,
    async apply({ runtime }) {
      await purgeDeletedCards(runtime);
      await updateCheckpoint(runtime);
    },
  },
};
