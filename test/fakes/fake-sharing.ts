import type { ShareRequest, Sharing } from '@/services/sharing';

export interface FakeSharing extends Sharing {
  requests: ShareRequest[];
  /** While set, `shareFile` rejects with it. */
  error: Error | null;
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    requests: [],
    error: null,
    async shareFile(request) {
      if (sharing.error) throw sharing.error;
      sharing.requests.push(request);
    },
  };
  return sharing;
}
