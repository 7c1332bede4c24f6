export type SharedMimeType = 'application/json' | 'text/csv' | 'image/png';

export interface ShareRequest {
  /** The URI of a local file. */
  uri: string;
  mimeType: SharedMimeType;
  /** The title of the share sheet on Android. */
  dialogTitle: string;
}

export interface Sharing {
  /** Resolves when the system share sheet closes, whether or not the user chose a target. */
  shareFile(request: ShareRequest): Promise<void>;
}
