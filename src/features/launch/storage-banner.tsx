import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { Notice, type NoticeProps } from '@/components/ui/notice';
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

  function retrySave(): void {
    logFailure(runtime, 'Save retry', runtime.repository.flush());
  }

  if (hasSaveFailed) {
    return (
      <DismissibleBanner
        key="save"
        title="Not saved yet"
        message="Your phone may be out of space. Sundeck keeps trying while it is open."
        action={{ label: 'Try again', onPress: retrySave }}
      />
    );
  }
  if (hasUnreadableHistory) {
    return (
      <DismissibleBanner
        key="history"
        title="Streaks are unavailable"
        message="Part of your history can’t be read. It has been left untouched, and today’s cards still save."
      />
    );
  }
  return null;
}

/** It covers the screen's Back button, so the user must be able to dismiss it. */
function DismissibleBanner(props: Pick<NoticeProps, 'title' | 'message' | 'action'>): ReactNode {
  const { shadows } = useTheme();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const pageFrame = usePageFrame();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;

  const banner = (
    <View
      collapsable={false}
      style={[styles.banner, pageFrame, { top, boxShadow: shadows.floating }]}
    >
      <Notice {...props} tone="error" onDismiss={() => setIsDismissed(true)} />
    </View>
  );
  if (Platform.OS !== 'ios') return banner;

  // iOS presents a modal route above the root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {banner}
    </FullWindowOverlay>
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
