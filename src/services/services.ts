import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Companions } from './companions';
import type { Files } from './files';
import type { Health } from './health';
import type { Hinge } from './hinge';
import type { IdGenerator } from './id-generator';
import type { KeyValueStorage } from './key-value-storage';
import type { Lifecycle } from './lifecycle';
import type { Logger } from './logger';
import type { Notifications } from './notifications';
import type { Sharing } from './sharing';
import type { Sync } from './sync';
import type { TimePicker } from './time-picker';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  lifecycle: Lifecycle;
  idGenerator: IdGenerator;
  logger: Logger;
  billing: Billing;
  health: Health;
  hinge: Hinge;
  companions: Companions;
  sync: Sync;
  notifications: Notifications;
  TimePicker: TimePicker;
  files: Files;
  sharing: Sharing;
}
