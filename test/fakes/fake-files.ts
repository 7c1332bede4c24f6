import { strToU8 } from 'fflate';

import type { Files, PickedFile } from '@/services/files';

export interface FakeFiles extends Files {
  /** What the picker returns. Null is a cancelled picker, and an error is a rejection. */
  pickResult: PickedFile | Error | null;
  /** The text of each temporary file by URI. */
  temporaryFiles: Map<string, string>;
}

export function buildPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    pickResult: null,
    temporaryFiles: new Map(),
    async pickFile() {
      if (files.pickResult instanceof Error) throw files.pickResult;
      return files.pickResult;
    },
    async writeTemporaryFile(name, text) {
      const uri = `memory:///${name}`;
      files.temporaryFiles.set(uri, text);
      return uri;
    },
    removeTemporaryFiles: async () => files.temporaryFiles.clear(),
  };
  return files;
}
