import { shareAsync } from 'expo-sharing';

import type { SharedMimeType, Sharing } from '@/services/sharing';

/** iOS identifies a file type by its Uniform Type Identifier. */
const UNIFORM_TYPE_IDS: Record<SharedMimeType, string> = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
  'image/png': 'public.png',
};

export function createSystemSharing(): Sharing {
  return {
    shareFile: ({ uri, mimeType, dialogTitle }) =>
      shareAsync(uri, { mimeType, dialogTitle, UTI: UNIFORM_TYPE_IDS[mimeType] }),
  };
}
