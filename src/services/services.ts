import type { Clock } from './clock';
import type { IdGenerator } from './id-generator';
import type { KeyValueStorage } from './key-value-storage';
import type { Lifecycle } from './lifecycle';
import type { Logger } from './logger';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  lifecycle: Lifecycle;
  idGenerator: IdGenerator;
  logger: Logger;
}
