import { undoCardAction } from '@/stores/deck-actions';

import {
  buildCommand,
  deliverCommands,
  getCompanionState,
  getUtcTimestamp,
  PRO_SEED,
  updateCompanions,
} from './support';
import { launchRuntime, readCard, relaunchRuntime } from '../support/test-runtime';

describe('a duplicate command', () => {
  const skip = buildCommand({ action: 'skip' });

  test('in the same batch is applied once', async () => {
    const runtime = await launchRuntime(PRO_SEED);

    await deliverCommands(runtime, skip, skip);

    expect(await readCard(runtime, 'Walk')).toMatchObject({ skipCount: 1 });
  });

  test('in a later batch is applied once', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    await deliverCommands(runtime, skip);

    await deliverCommands(runtime, skip);

    expect(await readCard(runtime, 'Walk')).toMatchObject({ skipCount: 1 });
  });

  test('does not repeat an action that was undone before a relaunch', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    const command = buildCommand({ createdAt: runtime.services.clock.getTimestamp() });
    await deliverCommands(runtime, command);
    undoCardAction(runtime);
    const relaunchedRuntime = await relaunchRuntime(runtime);

    await deliverCommands(relaunchedRuntime, command);

    expect(await readCard(relaunchedRuntime, 'Walk')).toBeUndefined();
  });
});

describe('a malformed command', () => {
  test.each([
    ['invalid JSON', '{'],
    ['no fields', '{}'],
    ['an unknown action', JSON.stringify({ ...buildCommand(), action: 'delete' })],
    ['a nonexistent date', JSON.stringify(buildCommand({ date: '2027-02-30' }))],
    ['an inherited property as habitId', JSON.stringify(buildCommand({ habitId: '__proto__' }))],
    ['a createdAt out of range', JSON.stringify(buildCommand({ createdAt: 1e300 }))],
  ])('with %s is logged and acknowledged', async (_, json) => {
    const runtime = await launchRuntime(PRO_SEED);
    runtime.services.companions.sendRawCommand({ id: 'malformed', json });

    await updateCompanions(runtime);

    expect(runtime.services.logger.entries).toMatchObject([
      { message: 'Discarding the malformed watch command "malformed"' },
    ]);
    expect(getCompanionState(runtime).queuedCommands).toEqual([]);
  });

  test('does not block the next command', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    runtime.services.companions.sendRawCommand({ id: 'malformed', json: '{' });

    await deliverCommands(runtime, buildCommand());

    expect(await readCard(runtime, 'Walk')).toMatchObject({ state: 'done' });
  });
});

describe('acknowledgement', () => {
  test('removes applied and rejected commands from the queue', async () => {
    const runtime = await launchRuntime(PRO_SEED);

    await deliverCommands(
      runtime,
      buildCommand(),
      buildCommand({ id: 'rejected', habitId: 'unknown' }),
    );

    expect(getCompanionState(runtime).queuedCommands).toEqual([]);
  });

  test('waits until the result is stored', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    runtime.services.storage.remainingWriteCount = 0;

    await expect(deliverCommands(runtime, buildCommand())).rejects.toThrow('write failure');

    expect(getCompanionState(runtime).queuedCommands).toHaveLength(1);
  });

  test('follows the snapshot that shows the result', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    let doneCountAtAcknowledgement;
    jest.spyOn(runtime.services.companions, 'acknowledgeCommands').mockImplementation(async () => {
      doneCountAtAcknowledgement = getCompanionState(runtime).snapshot?.days[0]?.doneCount;
    });

    await deliverCommands(runtime, buildCommand());

    expect(doneCountAtAcknowledgement).toBe(1);
  });
});

// A command takes two writes: its card, then appliedCommandIds.
test.each([
  { storedWriteCount: 0, watchTime: '08:00' },
  { storedWriteCount: 1, watchTime: '08:00' },
  { storedWriteCount: 1, watchTime: '09:10' },
  { storedWriteCount: 2, watchTime: '08:00' },
])(
  'a skip at $watchTime counts once after a crash with $storedWriteCount of its writes stored',
  async ({ storedWriteCount, watchTime }) => {
    const runtime = await launchRuntime(PRO_SEED);
    const { companions, storage } = runtime.services;
    const skip = buildCommand({ action: 'skip', createdAt: getUtcTimestamp(watchTime) });
    storage.remainingWriteCount = storedWriteCount;
    const acknowledgeSpy = jest.spyOn(companions, 'acknowledgeCommands');
    acknowledgeSpy.mockRejectedValue(new Error('Simulated crash'));
    await expect(deliverCommands(runtime, skip)).rejects.toThrow('Simulated');

    storage.remainingWriteCount = Infinity;
    acknowledgeSpy.mockRestore();
    const relaunchedRuntime = await launchRuntime(null, runtime.services);
    await updateCompanions(relaunchedRuntime);

    expect(await readCard(relaunchedRuntime, 'Walk')).toMatchObject({ skipCount: 1 });
  },
);
