import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import type { ColorName, Theme } from '@/constants/theme';
import type { RingKind } from '@/domain/records';
import { selectRingProgress } from '@/stores/health-selectors';
import { useAppState } from '@/stores/runtime-context';

const RING_COLOR_NAMES: Record<RingKind, ColorName> = {
  ring_move: 'badgeText',
  ring_exercise: 'success',
  ring_stand: 'textPrimary',
};

const RING_GAP = 2;
const TRACK_OPACITY = 0.22;

interface ActivityRingsProps {
  /** From the outermost ring inward. */
  kinds: RingKind[];
  size: number;
  strokeWidth: number;
  theme: Theme;
  /** Draws only the tracks. */
  isEmpty?: boolean;
}

/** Today's progress as concentric rings. Decorative: the text beside it has the numbers. */
export function ActivityRings({
  kinds,
  size,
  strokeWidth,
  theme,
  isEmpty = false,
}: ActivityRingsProps): ReactNode {
  const center = size / 2;

  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <G
          transform={`translate(${center} ${center}) rotate(-90)`}
          fill="none"
          strokeWidth={strokeWidth}
        >
          {kinds.map((kind, index) => {
            const radius = center - strokeWidth / 2 - index * (strokeWidth + RING_GAP);
            return (
              <G key={kind} stroke={theme.colors[RING_COLOR_NAMES[kind]]}>
                <Circle r={radius} strokeOpacity={TRACK_OPACITY} />
                {!isEmpty && <RingArc kind={kind} radius={radius} />}
              </G>
            );
          })}
        </G>
      </Svg>
    </View>
  );
}

function RingArc({ kind, radius }: { kind: RingKind; radius: number }): ReactNode {
  const { fraction } = useAppState((state) => selectRingProgress(state, kind));
  if (fraction === 0) return null;

  const circumference = 2 * Math.PI * radius;
  return (
    <Circle
      r={radius}
      strokeLinecap="round"
      strokeDasharray={[fraction * circumference, circumference]}
    />
  );
}
