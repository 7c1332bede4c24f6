import type { Services } from '@/services/services';

import { createStoreBilling } from './billing/store-billing';
import { createHealth } from './health/health';
import { createHinge } from './hinge/hinge';
import { createNativeCompanions } from './native-companions';
import { createSync } from './sync/create-sync';
import { createSystemFiles } from './system-files';
import { createSystemNotifications } from './system-notifications';
import { createSystemServices } from './system-services';
import { createSystemSharing } from './system-sharing';
import { SystemTimePicker } from './system-time-picker';

export function createProductionServices(): Services {
  const systemServices = createSystemServices();
  return {
    ...systemServices,
    billing: createStoreBilling(systemServices.logger),
    health: createHealth(systemServices.clock),
    hinge: createHinge(),
    companions: createNativeCompanions(),
    sync: createSync(),
    notifications: createSystemNotifications(),
    TimePicker: SystemTimePicker,
    files: createSystemFiles(),
    sharing: createSystemSharing(),
  };
}
