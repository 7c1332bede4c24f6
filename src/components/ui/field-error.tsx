import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <AppText role="alert" variant="caption" color="error">
      {message}
    </AppText>
  );
}
