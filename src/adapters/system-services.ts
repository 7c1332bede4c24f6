import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import type { Services } from '@/services/services';

type SystemServices = Pick<Services, 'storage' | 'clock' | 'lifecycle' | 'idGenerator' | 'logger'>;

export function createSystemServices(): SystemServices {
  return {
    storage: AsyncStorage,
    clock: {
      getTimestamp: () => Date.now(),
      // Hermes caches the zone of `Intl` until restart, so the native value comes first.
      getTimeZone: () =>
        getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    lifecycle: {
      subscribeToForeground(listener) {
        const subscription = AppState.addEventListener('change', (status) => {
          if (status === 'active') listener();
        });
        return () => subscription.remove();
      },
    },
    idGenerator: { createId: randomUUID },
    logger: { logError: (message, error) => console.warn(message, error) },
  };
}
