import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '@/services/files';

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'transfers');
}

/** The system can empty the cache at any time, so the directory is created before each use. */
function createTemporaryDirectory(): Directory {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  return directory;
}

export function createSystemFiles(): Files {
  return {
    async pickFile() {
      // No `type` filter: document providers report many different MIME types for a CSV file.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;

      // The picker's copy replaces the previous one, where `removeTemporaryFiles` finds it.
      const file = new File(createTemporaryDirectory(), 'picked-file');
      await new File(asset.uri).move(file, { overwrite: true });
      return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
    },
    async writeTemporaryFile(name, text) {
      const file = new File(createTemporaryDirectory(), name);
      file.create({ overwrite: true });
      file.write(text);
      return file.uri;
    },
    async removeTemporaryFiles() {
      const directory = getTemporaryDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
