import { decodeText } from './decode-text';
import { ImportError } from './import-error';
import { unzipFiles } from './unzip-files';

// An archive that was unpacked and packed again can have a parent directory.
const HABITS_PATTERN = /(?:^|\/)habits\.csv$/i;
const CHECKMARKS_PATTERN = /(?:^|\/)(\d{3})(?: [^/]*)?\/checkmarks\.csv$/i;

export interface ArchiveEntry {
  name: string;
  text: string;
}

export interface LoopArchive {
  habitsEntry: ArchiveEntry;
  /** Directory names lose non-ASCII characters, so only the position identifies the habit. */
  checkmarksByPosition: Map<number, ArchiveEntry>;
}

/** Unpacks the files of a Loop Habit Tracker export that the import reads. */
export function unpackLoopArchive(bytes: Uint8Array): LoopArchive {
  const files = unzipFiles(
    bytes,
    (name) => HABITS_PATTERN.test(name) || CHECKMARKS_PATTERN.test(name),
  );
  const entries = files.map(({ name, data }) => ({ name, text: decodeText(data) }));
  const habitsEntry = entries.find((entry) => HABITS_PATTERN.test(entry.name));
  if (!habitsEntry) throw new ImportError({ code: 'notLoopZip' });

  const checkmarksByPosition = new Map<number, ArchiveEntry>();
  for (const entry of entries) {
    const position = CHECKMARKS_PATTERN.exec(entry.name)?.[1];
    if (position) checkmarksByPosition.set(Number(position), entry);
  }
  return { habitsEntry, checkmarksByPosition };
}
