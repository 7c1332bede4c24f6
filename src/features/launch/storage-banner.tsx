import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/notice';
import { RADII, SPACING } from '@/constants/theme';
import { usePageFrame } from '@/hooks/use-page-frame';
import { useTheme } from '@/hooks/use-theme';
import { logFailure } from '@/stores/runtime';
import { useAppState, useRuntime } from '@/stores/runtime-context';

/** Reports a storage problem above whichever screen is open. */
export function StorageBanner(): ReactNode {
  const runtime = useRuntime();
  const hasSaveFailed = useAppState((state) => state.hasSaveFailed);
  const hasUnreadableHistory = useAppState((state) => state.hasUnreadableHistory);
  const [isHistoryNoticeDismissed, setIsHistoryNoticeDismissed] = useState(false);

  function retrySave(): void {
    logFailure(runtime, 'Save retry', runtime.repository.flush());
  }

  if (hasSaveFailed) {
    return (
      <BannerFrame>
        <Notice
          tone="error"
          title="Not saved yet"
          message="Your phone may be out of space. Sundeck keeps trying while it is open."
          action={{ label: 'Try again', onPress: retrySave }}
        />
      </BannerFrame>
    );
  }
  if (hasUnreadableHistory && !isHistoryNoticeDismissed) {
    return (
      <BannerFrame>
        <Notice
          tone="error"
          title="Streaks are unavailable"
          message="Part of your history can’t be read. It has been left untouched, and today’s cards still save."
          action={{ label: 'Dismiss', onPress: () => setIsHistoryNoticeDismissed(true) }}
        />
      </BannerFrame>
    );
  }
  return null;
}

function BannerFrame({ children }: { children: ReactNode }): ReactNode {
  const { shadows } = useTheme();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const pageFrame = usePageFrame();
  return (
    <View style={[styles.banner, pageFrame, { top, boxShadow: shadows.floating }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    borderRadius: RADII.control,
  },
});
