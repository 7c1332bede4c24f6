import type { CardCommand } from '@/domain/companions/protocol';
import { createCompanionUpdater } from '@/effects/companion-updates';

import { TEST_DATE } from '../fakes/fake-clock';
import type { TestRuntime } from '../support/test-runtime';

export const PRO_SEED = {
  isPro: true,
  habits: [{ title: 'Walk', history: '-' }, { title: 'Read' }],
};

export function getUtcTimestamp(time: string, date = TEST_DATE) {
  return Date.parse(`${date}T${time}Z`);
}

/** Completes Walk at 08:00, an hour before the time of the test clock. */
export function buildCommand(overrides: Partial<CardCommand> = {}): CardCommand {
  return {
    id: 'command-1',
    habitId: 'Walk',
    date: TEST_DATE,
    action: 'done',
    createdAt: getUtcTimestamp('08:00'),
    utcOffsetMinutes: 0,
    ...overrides,
  };
}

/** Queues `commands`, then runs one companion update. */
export async function deliverCommands(runtime: TestRuntime, ...commands: CardCommand[]) {
  commands.forEach(runtime.services.companions.sendCommand);
  await updateCompanions(runtime);
}

export function updateCompanions(runtime: TestRuntime) {
  return createCompanionUpdater(runtime)();
}

export function getCompanionState(runtime: TestRuntime) {
  return runtime.services.companions.store.getState();
}
