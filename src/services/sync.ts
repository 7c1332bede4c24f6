export type CloudName = 'iCloud' | 'Google Drive';

/** `unsupported` is a device that restricts iCloud or lacks Google Play services. */
export type CloudAvailability = 'available' | 'signedOut' | 'unsupported';

export type SyncErrorCode =
  | Exclude<CloudAvailability, 'available'>
  | 'unauthorized'
  | 'unreachable'
  | 'storageFull'
  | 'failed';

export class SyncError extends Error {
  readonly code: SyncErrorCode;

  constructor(code: SyncErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'SyncError';
    this.code = code;
  }
}

/** A named group of serialized records. See docs/sync.md for the layout. */
export interface CloudDocument {
  name: string;
  content: string;
}

/** Opaque versions by document name. A version changes when the document's content does. */
export type DocumentVersions = Record<string, string>;

/** The user's personal cloud. A method that uses the network rejects with `SyncError`. */
export interface Sync {
  readonly cloudName: CloudName;
  /** Asks the operating system, without using the network. */
  getAvailability(): Promise<CloudAvailability>;
  /** Returns an id that is stored outside the system backup, so no other device has it. */
  getInstallationId(): Promise<string>;
  resetInstallationId(): Promise<void>;
  /** Shows the cloud's consent screen if one is needed. Returns false when the user declines. */
  requestAccess(): Promise<boolean>;
  getAccountId(): Promise<string>;
  /** Lists every document. Call it before the three methods below. */
  listDocuments(): Promise<DocumentVersions>;
  /** Omits a document that was removed after the listing. */
  pullDocuments(names: string[]): Promise<CloudDocument[]>;
  /** Creates or replaces each document. After a rejection, some of them may be stored. */
  pushDocuments(documents: CloudDocument[]): Promise<DocumentVersions>;
  removeDocuments(names: string[]): Promise<void>;
}
