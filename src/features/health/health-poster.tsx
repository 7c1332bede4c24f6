import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_THEME, RADII, SPACING } from '@/constants/theme';
import { createZoneConverter } from '@/domain/time-zones';
import { PosterTile } from '@/features/poster/poster-tile';
import { formatCount } from '@/formatting/count-text';
import { formatTime } from '@/formatting/date-text';
import { useCalendarPreferences } from '@/hooks/use-calendar-preferences';
import {
  selectReadableMetrics,
  selectTodaySnapshot,
  selectTodaySteps,
} from '@/stores/health-selectors';
import { useAppState } from '@/stores/runtime-context';

import { ActivityRing } from './activity-ring';

const OUTER_RING_SIZE = 76;
const RING_SIZE_STEP = 20;

/** Today's steps and rings on a scene. */
export function HealthPoster(): ReactNode {
  const { uses24HourClock } = useCalendarPreferences();
  const timeZone = useAppState((state) => state.timeZone);
  const snapshot = useAppState(selectTodaySnapshot);
  const steps = useAppState(selectTodaySteps);
  const metrics = useAppState(selectReadableMetrics);
  const ringKinds = metrics.filter((metric) => metric !== 'steps');

  function getCaption(): string {
    if (metrics.length === 0) return 'Your activity, on your cards';
    if (!snapshot) return 'Waiting for today’s activity';
    const time = createZoneConverter(timeZone).getLocalTime(snapshot.fetchedAt);
    return `Updated at ${formatTime(time, uses24HourClock)}`;
  }

  return (
    <PosterTile
      sceneId="coast"
      verticalPosition={0.32}
      word={steps === null ? 'Keep moving' : formatCount(steps, 'step')}
      wordFontSize={40}
      caption={getCaption()}
      style={styles.poster}
    >
      {ringKinds.length > 0 && (
        <View style={styles.rings}>
          {ringKinds.map((kind, index) => (
            <View key={kind} style={styles.ring}>
              <ActivityRing
                kind={kind}
                size={OUTER_RING_SIZE - index * RING_SIZE_STEP}
                strokeWidth={8}
                theme={DARK_THEME}
              />
            </View>
          ))}
        </View>
      )}
    </PosterTile>
  );
}

const styles = StyleSheet.create({
  poster: { minHeight: 216 },
  rings: {
    position: 'absolute',
    top: SPACING.lg,
    start: SPACING.lg,
    width: OUTER_RING_SIZE + SPACING.lg,
    height: OUTER_RING_SIZE + SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: DARK_THEME.colors.surface,
  },
  ring: { position: 'absolute' },
});
