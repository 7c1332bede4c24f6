import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { getRemainingDayCount, type Milestone } from '@/domain/milestones';
import { MILESTONE_DAY_COUNTS } from '@/domain/progress';
import { PosterScrim } from '@/features/poster/poster-scrim';
import { SceneImage } from '@/features/poster/scene-image';
import { useTheme } from '@/hooks/use-theme';
import { useAppState } from '@/stores/runtime-context';
import { selectHabitSummaries } from '@/stores/selectors';
import { selectMilestones } from '@/stores/trend-selectors';

import { useOpenMilestone } from './use-open-milestone';

/** One tile for each milestone, with the scene of the habit that reached it last. */
export function MilestoneSection(): ReactNode {
  const milestones = useAppState(selectMilestones);
  const openMilestone = useOpenMilestone();
  const [latestMilestone] = milestones;

  const shareButton = latestMilestone && (
    <Button
      label="Share milestone"
      icon="share"
      variant="text"
      isCompact
      onPress={() => openMilestone(latestMilestone)}
      style={styles.shareButton}
    />
  );

  return (
    <Section title="Milestones" titleVariant="titleSmall" accessory={shareButton}>
      <View style={styles.tiles}>
        {MILESTONE_DAY_COUNTS.map((dayCount) => {
          const milestone = milestones.find((candidate) => candidate.dayCount === dayCount);
          return (
            <View key={dayCount} style={styles.column}>
              {milestone ? (
                <ReachedTile milestone={milestone} />
              ) : (
                <UpcomingTile dayCount={dayCount} />
              )}
            </View>
          );
        })}
      </View>
    </Section>
  );
}

function ReachedTile({ milestone }: { milestone: Milestone }): ReactNode {
  const openMilestone = useOpenMilestone();
  const { habit, dayCount } = milestone;

  return (
    <Touchable
      aria-label={`${dayCount} days, ${habit.title}`}
      onPress={() => openMilestone(milestone)}
      style={styles.tile}
    >
      <SceneImage sceneId={habit.sceneId} style={StyleSheet.absoluteFill} />
      <PosterScrim sceneId={habit.sceneId} fadeHeight={SPACING.lg}>
        <TileText dayCount={dayCount} caption="days" color="posterText" />
      </PosterScrim>
    </Touchable>
  );
}

function UpcomingTile({ dayCount }: { dayCount: number }): ReactNode {
  const { colors } = useTheme();
  const remainingDayCount = useAppState((state) =>
    getRemainingDayCount(selectHabitSummaries(state), dayCount),
  );
  const caption = `${remainingDayCount} to go`;

  return (
    <View
      accessible
      role="img"
      aria-label={`${dayCount} days, ${caption}`}
      style={[styles.tile, styles.upcomingTile, { borderColor: colors.successMuted }]}
    >
      <View style={styles.upcomingIcon}>
        <Icon name="flame" size={28} color="successMuted" />
      </View>
      <TileText dayCount={dayCount} caption={caption} color="textSecondary" />
    </View>
  );
}

interface TileTextProps {
  dayCount: number;
  caption: string;
  color: ColorName;
}

function TileText({ dayCount, caption, color }: TileTextProps): ReactNode {
  return (
    <View style={styles.tileText}>
      <AppText
        variant="displaySmall"
        color={color}
        isCentered
        allowFontScaling={false}
        style={styles.dayCount}
      >
        {dayCount}
      </AppText>
      <AppText
        variant="badge"
        color={color}
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  shareButton: { paddingHorizontal: 0 },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
  tile: {
    flexGrow: 1,
    minHeight: 124,
    justifyContent: 'flex-end',
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  upcomingTile: { borderWidth: 1, borderStyle: 'dashed' },
  upcomingIcon: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  tileText: { paddingBottom: SPACING.sm },
  caption: { fontSize: 12 },
  dayCount: { marginBottom: -SPACING.xs },
});
