export class UnreadableDataError extends Error {
  constructor(key: string, cause: unknown) {
    super(`Storage key "${key}" could not be read or does not match its schema`, { cause });
    this.name = 'UnreadableDataError';
  }
}

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Stored schemaVersion ${storedVersion} is newer than supported ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}
