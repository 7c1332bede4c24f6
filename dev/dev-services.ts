import { Platform } from 'react-native';

import { createSystemFiles } from '@/adapters/system-files';
import { createSystemNotifications } from '@/adapters/system-notifications';
import { createSystemServices } from '@/adapters/system-services';
import { createSystemSharing } from '@/adapters/system-sharing';
import { SystemTimePicker } from '@/adapters/system-time-picker';
import type { Clock } from '@/services/clock';
import type { Services } from '@/services/services';

import { createBrowserFileServices } from './fakes/browser-files';
import { BrowserTimePicker } from './fakes/browser-time-picker';
import { createFakeNotifications, type FakeNotifications } from './fakes/fake-notifications';
import { createFakeServices, type FakeServices } from './fakes/fake-services';
import { createOffsetClock, type OffsetClock } from './fakes/offset-clock';

interface PlatformServices extends Pick<
  Services,
  'files' | 'sharing' | 'notifications' | 'TimePicker'
> {
  /** The same object as `notifications` in a browser. Absent on a phone. */
  fakeNotifications?: FakeNotifications;
}

export type DevServices = Services & FakeServices & PlatformServices & { clock: OffsetClock };

export function createDevServices(): DevServices {
  const systemServices = createSystemServices();
  const clock = createOffsetClock(systemServices.clock);
  const fakeServices = createFakeServices(clock);
  systemServices.lifecycle.subscribeToForeground(fakeServices.lifecycle.emitForeground);

  return { ...systemServices, ...fakeServices, ...createPlatformServices(clock), clock };
}

/** A phone runs the real adapters of these services. A browser cannot. */
function createPlatformServices(clock: Clock): PlatformServices {
  if (Platform.OS === 'web') {
    const fakeNotifications = createFakeNotifications(clock);
    return {
      ...createBrowserFileServices(),
      notifications: fakeNotifications,
      fakeNotifications,
      TimePicker: BrowserTimePicker,
    };
  }
  return {
    files: createSystemFiles(),
    sharing: createSystemSharing(),
    notifications: createSystemNotifications(),
    TimePicker: SystemTimePicker,
  };
}
