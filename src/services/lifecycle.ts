export type Unsubscribe = () => void;

export interface Lifecycle {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
}
