import type { Checkpoint } from '@/domain/checkpoint';
import { getMonthKey } from '@/domain/dates';
import { EMPTY_MONTH } from '@/domain/month-history';
import { NewerSchemaError } from '@/persistence/storage-errors';

import { INITIAL_USER_STATE } from './app-state';
import { loadMonth } from './month-loading';
import { updateProGate } from './record-writes';
import { readClock, type Runtime } from './runtime';

/** Reads what today's deck needs. The cost does not depend on the length of the history. */
export async function loadStoredData(runtime: Runtime): Promise<void> {
  const { repository, services, store } = runtime;
  const clockReading = readClock(services.clock);
  const month = getMonthKey(clockReading.today);
  try {
    await repository.checkSchemaVersion();
    const [catalog, history, checkpoint, deviceValues] = await Promise.all([
      repository.readCatalog(),
      repository.readMonth(month),
      readOptionalCheckpoint(runtime),
      repository.readDeviceValues(),
    ]);
    const months = { [month]: history };
    store.setState({ ...clockReading, ...deviceValues, catalog, months, checkpoint });
  } catch (error) {
    reportLoadFailure(runtime, error);
    return;
  }
  updateProGate(runtime);
  store.setState({ loadStatus: 'ready' });
}

/** Re-reads the date and the time zone. */
export async function refreshClock(runtime: Runtime): Promise<void> {
  const { services, store } = runtime;
  const clockReading = readClock(services.clock);
  try {
    await loadMonth(runtime, getMonthKey(clockReading.today));
  } catch (error) {
    reportLoadFailure(runtime, error);
    return;
  }

  const { today, historyRevision } = store.getState();
  if (clockReading.today === today) store.setState(clockReading);
  else
    store.setState({ ...clockReading, historyRevision: historyRevision + 1, frontHabitId: null });
  updateProGate(runtime);
}

/** Removes every record from this device, which returns the app to onboarding. */
export async function deleteLocalData({ repository, store }: Runtime): Promise<void> {
  const storedMonths = await repository.listStoredMonths();
  const { months, today, historyRevision, dataDeletionCount } = store.getState();
  repository.removeAll([...new Set([...storedMonths, ...Object.keys(months)])]);
  store.setState({
    ...INITIAL_USER_STATE,
    months: { [getMonthKey(today)]: EMPTY_MONTH },
    historyRevision: historyRevision + 1,
    dataDeletionCount: dataDeletionCount + 1,
    loadStatus: 'ready',
  });
}

/** An unreadable checkpoint is rebuilt from the months, so it does not fail the launch. */
async function readOptionalCheckpoint(runtime: Runtime): Promise<Checkpoint | null> {
  try {
    return await runtime.repository.readCheckpoint();
  } catch (error) {
    runtime.services.logger.logError('Discarding the unreadable checkpoint', error);
    return null;
  }
}

function reportLoadFailure({ services, store }: Runtime, error: unknown): void {
  services.logger.logError('Loading stored data failed', error);
  store.setState({ loadStatus: error instanceof NewerSchemaError ? 'newerSchema' : 'unreadable' });
}
