import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { useContentInsets } from '@/components/ui/screen';
import { ENTER_DURATION_MS, EXIT_DURATION_MS } from '@/constants/motion';
import { RADII, SPACING } from '@/constants/theme';
import { CELEBRATION_DURATION_MS, type Milestone, type TodayMilestone } from '@/domain/milestones';
import { SceneImage } from '@/features/poster/scene-image';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePageFrame } from '@/hooks/use-page-frame';
import { useReduceMotion } from '@/hooks/use-reduce-motion';
import { useTheme } from '@/hooks/use-theme';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectIsPro } from '@/stores/selectors';
import { selectTodayMilestone } from '@/stores/trend-selectors';

import { ConfettiBurst } from './confetti-burst';
import { useOpenMilestone } from './use-open-milestone';

/**
 * Celebrates a milestone for a few seconds after the completion that reached it. It derives from
 * the card, so Undo retracts it and a relaunch does not repeat it. The deck stays usable.
 */
export function MilestoneCelebration(): ReactNode {
  const milestone = useAppState(selectTodayMilestone);
  if (!milestone) return null;

  const completionId = `${milestone.habit.id}:${milestone.completedAt}`;
  return <TimedCelebration key={completionId} milestone={milestone} />;
}

function TimedCelebration({ milestone }: { milestone: TodayMilestone }): ReactNode {
  const { clock } = useRuntime().services;
  const isMotionReduced = useReduceMotion();
  const [isVisible, setIsVisible] = useState(
    () => Math.abs(clock.getTimestamp() - milestone.completedAt) < CELEBRATION_DURATION_MS,
  );

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <>
      {!isMotionReduced && <ConfettiBurst />}
      <MilestoneBanner milestone={milestone} />
    </>
  );
}

function MilestoneBanner({ milestone }: { milestone: Milestone }): ReactNode {
  const { colors, shadows } = useTheme();
  const { top } = useContentInsets();
  const pageFrame = usePageFrame();
  const isPro = useAppState(selectIsPro);
  const openMilestone = useOpenMilestone();
  const title = `${milestone.dayCount} days in a row`;
  useAnnouncement(`Milestone: ${milestone.habit.title}, ${title}`);

  return (
    <Animated.View
      entering={FadeIn.duration(ENTER_DURATION_MS).reduceMotion(ReduceMotion.Never)}
      exiting={FadeOut.duration(EXIT_DURATION_MS).reduceMotion(ReduceMotion.Never)}
      style={[styles.frame, pageFrame, { top: top - SPACING.xs }]}
    >
      <View
        style={[
          styles.banner,
          { backgroundColor: colors.surfaceHighlight, boxShadow: shadows.floating },
        ]}
      >
        <SceneImage sceneId={milestone.habit.sceneId} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="titleSmall" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          <AppText
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {milestone.habit.title}
          </AppText>
        </View>
        {isPro && (
          <IconButton
            icon="share"
            label="Share milestone"
            variant="plain"
            onPress={() => openMilestone(milestone)}
          />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.card,
  },
  thumbnail: { width: 58, height: 58, borderRadius: SPACING.lg },
  text: { flex: 1 },
});
