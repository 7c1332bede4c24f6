import type { Unsubscribe } from './lifecycle';

/** A `CardCommand` as the watch sent it. `id` identifies it even when `json` is malformed. */
export interface QueuedCommand {
  id: string;
  json: string;
}

/** The home-screen widgets and the watch app. */
export interface Companions {
  /** Stores a serialized `CompanionSnapshot`, redraws the widgets and sends it to the watch. */
  publishSnapshot(json: string): Promise<void>;
  /** Returns every unacknowledged command, in no particular order. The queue survives a restart. */
  listQueuedCommands(): Promise<QueuedCommand[]>;
  /** Removes the commands from the queues of the phone and the watch. */
  acknowledgeCommands(ids: string[]): Promise<void>;
  /** Calls `listener` when a command arrives while the app is running. */
  subscribeToCommands(listener: () => void): Unsubscribe;
}
