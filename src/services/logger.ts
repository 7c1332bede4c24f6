/** Writes to the device's own log. Nothing leaves the device. */
export interface Logger {
  logError(message: string, error: unknown): void;
}
