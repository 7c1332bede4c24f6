import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';

import { ImportError } from './import-error';
import { MAX_IMPORT_BYTES } from './import-limits';

/** Deflate expands at most 1,032 times, so one chunk unpacks to at most 17 MB. */
const CHUNK_BYTE_COUNT = 16_384;

interface UnpackedFile {
  name: string;
  /** Has the size that the archive declares. */
  data: Uint8Array;
  writtenByteCount: number;
}

/** Unpacks the files whose name `isIncluded` accepts. Throws `ImportError`. */
export function unzipFiles(
  bytes: Uint8Array,
  isIncluded: (name: string) => boolean,
): UnpackedFile[] {
  try {
    const entries = listEntries(bytes);
    const byteCount = entries.reduce((sum, entry) => sum + entry.originalSize, 0);
    if (byteCount > MAX_IMPORT_BYTES) throw new ImportError({ code: 'tooLarge' });

    const includedEntries = entries.filter(({ name }) => isIncluded(name));
    return unpackEntries(bytes, includedEntries);
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError({ code: 'damagedZip' }, error);
  }
}

/** Reads the archive's central directory, and unpacks nothing. */
function listEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

/** Streams, because `unzipSync` silently truncates an entry that exceeds its declared size. */
function unpackEntries(bytes: Uint8Array, entries: UnzipFileInfo[]): UnpackedFile[] {
  const filesByName = new Map<string, UnpackedFile>();
  for (const { name, originalSize } of entries) {
    filesByName.set(name, { name, data: new Uint8Array(originalSize), writtenByteCount: 0 });
  }

  const unzip = new Unzip((stream) => {
    const file = filesByName.get(stream.name);
    if (!file) return;

    stream.ondata = (error, chunk) => {
      if (error) throw error;
      // Throws a `RangeError` beyond the declared size.
      file.data.set(chunk, file.writtenByteCount);
      file.writtenByteCount += chunk.length;
    };
    stream.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const endOffset = offset + CHUNK_BYTE_COUNT;
    unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }

  const files = [...filesByName.values()];
  const shortFile = files.find((file) => file.writtenByteCount < file.data.length);
  if (shortFile) throw new Error(`ZIP entry "${shortFile.name}" is shorter than its declared size`);
  return files;
}
