import { subscribeWithSelector } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';

import type { EditTime } from '@/domain/edit-time';
import { NO_FOLD_POSTURE } from '@/domain/posture';
import { createZoneConverter } from '@/domain/time-zones';
import { createRepository, type Repository } from '@/persistence/repository';
import type { Clock } from '@/services/clock';
import type { Services } from '@/services/services';

import { INITIAL_USER_STATE, type AppState, type ClockReading } from './app-state';

/** One running instance of the app. Every action and effect takes it as its first parameter. */
export interface Runtime {
  services: Services;
  store: Mutate<StoreApi<AppState>, [['zustand/subscribeWithSelector', never]]>;
  repository: Repository;
}

export function createRuntime(services: Services): Runtime {
  const initialState: AppState = {
    ...INITIAL_USER_STATE,
    ...readClock(services.clock),
    loadStatus: 'loading',
    hasSaveFailed: false,
    historyRevision: 0,
    foregroundCount: 0,
    dataDeletionCount: 0,
    posture: NO_FOLD_POSTURE,
    notificationPermission: null,
  };
  const store = createStore<AppState>()(subscribeWithSelector(() => initialState));

  const repository = createRepository(services.storage, {
    onSaved() {
      if (store.getState().hasSaveFailed) store.setState({ hasSaveFailed: false });
    },
    onSaveFailed(error) {
      services.logger.logError('Storage write failed', error);
      store.setState({ hasSaveFailed: true });
    },
  });

  return { services, store, repository };
}

export function readClock(clock: Clock): ClockReading {
  const now = clock.getTimestamp();
  const timeZone = clock.getTimeZone();
  return { now, timeZone, today: createZoneConverter(timeZone).getLocalDate(now) };
}

export function getEditTime({ services, store }: Runtime): EditTime {
  return { now: services.clock.getTimestamp(), today: store.getState().today };
}

/** Logs the failure of a task whose result nothing waits for. */
export function logFailure(runtime: Runtime, taskName: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => runtime.services.logger.logError(`${taskName} failed`, error));
}
