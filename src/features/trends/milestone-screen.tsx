import { Redirect } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { RADII } from '@/constants/theme';
import { getMilestoneId, type Milestone } from '@/domain/milestones';
import { formatFullDate } from '@/formatting/date-text';
import { useAppState } from '@/stores/runtime-context';
import { selectIsPro } from '@/stores/selectors';
import { selectMilestones } from '@/stores/trend-selectors';

import { FirstDayIllustration } from './history-illustrations';
import { MilestonePicker } from './milestone-picker';
import { MilestonePoster, POSTER_ASPECT_RATIO } from './milestone-poster';
import { IMAGE_WIDTH_PIXELS, usePosterSharing } from './use-poster-sharing';

/** The share preview. An absent or unknown `milestoneId` selects the newest milestone. */
export function MilestoneScreen({ milestoneId }: { milestoneId?: string }): ReactNode {
  const isPro = useAppState(selectIsPro);
  const milestones = moveToFront(useAppState(selectMilestones), milestoneId);
  const [selectedId, setSelectedId] = useState(milestoneId);
  const posterRef = useRef<View>(null);
  const { status, sharePoster } = usePosterSharing(posterRef);
  const milestone =
    milestones.find((candidate) => getMilestoneId(candidate) === selectedId) ?? milestones[0];
  const header = <TitleBar title="Share milestone" isModal />;

  if (!isPro) return <Redirect href="/pro" />;
  if (!milestone) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<FirstDayIllustration />}
          title="No milestones yet"
          message="Finish a habit 7 days in a row to earn your first poster to share."
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {status === 'failed' && (
        <Notice tone="error" message="The picture couldn’t be shared. Please try again." />
      )}
      <Button
        label="Share picture"
        icon="share"
        isBusy={status === 'sharing'}
        onPress={sharePoster}
      />
    </>
  );

  return (
    <View style={styles.container}>
      {/* The captured copy has the image's exact pixel size. The opaque screen covers it. */}
      <View aria-hidden style={styles.captureLayer}>
        <MilestonePoster
          ref={posterRef}
          milestone={milestone}
          width={IMAGE_WIDTH_PIXELS / PixelRatio.get()}
        />
      </View>
      <Screen header={header} footer={footer}>
        <PosterPreview milestone={milestone} />
        {milestones.length > 1 && (
          <MilestonePicker
            milestones={milestones}
            selectedId={getMilestoneId(milestone)}
            onSelectId={setSelectedId}
          />
        )}
      </Screen>
    </View>
  );
}

/** Keeps the requested milestone visible in the picker, however old it is. */
function moveToFront(milestones: Milestone[], milestoneId: string | undefined): Milestone[] {
  return [
    ...milestones.filter((milestone) => getMilestoneId(milestone) === milestoneId),
    ...milestones.filter((milestone) => getMilestoneId(milestone) !== milestoneId),
  ];
}

/** The poster at the largest size that fits the free space. */
function PosterPreview({ milestone }: { milestone: Milestone }): ReactNode {
  const [width, setWidth] = useState(0);
  const { habit, dayCount, date } = milestone;

  function fitPoster({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setWidth(Math.floor(Math.min(layout.width, layout.height * POSTER_ASPECT_RATIO)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Poster: ${dayCount} days, ${habit.title}, ${formatFullDate(date)}`}
      onLayout={fitPoster}
      style={styles.previewFrame}
    >
      {width > 0 && (
        <View aria-hidden style={styles.preview}>
          <MilestonePoster milestone={milestone} width={width} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  captureLayer: { position: 'absolute', pointerEvents: 'none' },
  previewFrame: { flexGrow: 1, minHeight: 200, alignItems: 'center', justifyContent: 'center' },
  preview: { position: 'absolute', borderRadius: RADII.card, overflow: 'hidden' },
});
