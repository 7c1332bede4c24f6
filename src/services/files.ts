/** A file that the user chose. Its size is known before its content is loaded. */
export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Opens the system file picker. Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes `text` as UTF-8, in place of any temporary file named `name`, and returns its URI. */
  writeTemporaryFile(name: string, text: string): Promise<string>;
  /** Removes every written temporary file, and the app's copy of the picked file. */
  removeTemporaryFiles(): Promise<void>;
}
