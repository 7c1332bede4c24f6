import { useEffect, useState, type RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { useRuntime } from '@/stores/runtime-context';

export const IMAGE_WIDTH_PIXELS = 1080;
const IMAGE_HEIGHT_PIXELS = 1350;

interface PosterSharing {
  status: 'idle' | 'sharing' | 'failed';
  sharePoster: () => Promise<void>;
}

/** Captures the view of `posterRef` as a PNG file and opens the system share sheet with it. */
export function usePosterSharing(posterRef: RefObject<View | null>): PosterSharing {
  const { sharing, logger } = useRuntime().services;
  const [status, setStatus] = useState<PosterSharing['status']>('idle');
  const [capturedFile, setCapturedFile] = useState<string | null>(null);

  // The receiving app can still read the file after the sheet closes, so it outlives the request.
  useEffect(
    () => () => {
      if (capturedFile !== null) releaseCapture(capturedFile);
    },
    [capturedFile],
  );

  async function sharePoster(): Promise<void> {
    setStatus('sharing');
    try {
      const file = await capturePoster(posterRef);
      setCapturedFile(file);
      await sharing.shareFile({
        uri: toFileUri(file),
        mimeType: 'image/png',
        dialogTitle: 'Share milestone',
      });
      setStatus('idle');
    } catch (error) {
      logger.logError('Sharing the milestone image failed', error);
      setStatus('failed');
    }
  }

  return { status, sharePoster };
}

/** view-shot takes the size in points on iOS, and in pixels on Android. */
function capturePoster(posterRef: RefObject<View | null>): Promise<string> {
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(posterRef, {
    format: 'png',
    width: IMAGE_WIDTH_PIXELS / pixelsPerUnit,
    height: IMAGE_HEIGHT_PIXELS / pixelsPerUnit,
  });
}

/** view-shot returns a path on iOS, and a URI on Android. */
function toFileUri(file: string): string {
  return file.startsWith('/') ? `file://${file}` : file;
}
