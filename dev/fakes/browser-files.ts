import type { Files, PickedFile } from '@/services/files';
import type { Sharing } from '@/services/sharing';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? toPickedFile(file) : null);
    });
    input.click();
  });
}

/** Picks with the browser's file chooser, keeps files as object URLs and shares by download. */
export function createBrowserFileServices(): { files: Files; sharing: Sharing } {
  const namesByUri = new Map<string, string>();
  return {
    files: {
      pickFile,
      async writeTemporaryFile(name, text) {
        const uri = URL.createObjectURL(new Blob([text]));
        namesByUri.set(uri, name);
        return uri;
      },
      async removeTemporaryFiles() {
        for (const uri of namesByUri.keys()) URL.revokeObjectURL(uri);
        namesByUri.clear();
      },
    },
    sharing: {
      async shareFile({ uri, mimeType }) {
        const link = document.createElement('a');
        link.href = uri;
        link.download = namesByUri.get(uri) ?? `sundeck.${mimeType.split('/')[1]}`;
        link.click();
      },
    },
  };
}
