import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const PARTICLE_COUNT = 44;
const PARTICLE_COLORS: ColorName[] = [
  'confettiGold',
  'confettiCoral',
  'confettiLeaf',
  'posterText',
];
const BURST_TIMING = { duration: 2400, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface Particle {
  color: ColorName;
  /** The distance of the initial burst, as a fraction of the window's width. */
  burstX: number;
  burstY: number;
  /** The distance of the fall, as a fraction of the window's height. */
  fallY: number;
  turnCount: number;
}

/** Successive multiples of the golden angle spread points evenly over a disc. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index): Particle => {
  const radius = 0.55 * Math.sqrt((index + 1) / PARTICLE_COUNT);
  return {
    color: PARTICLE_COLORS[index % PARTICLE_COLORS.length] ?? 'accent',
    burstX: radius * Math.cos(index * GOLDEN_ANGLE),
    burstY: radius * Math.sin(index * GOLDEN_ANGLE),
    fallY: 0.35 + 0.06 * (index % 5),
    turnCount: 0.37 * (index % 13) - 2.3,
  };
});

/** Plays once when mounted, on the UI thread. Touches pass through it. */
export function ConfettiBurst(): ReactNode {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, BURST_TIMING));
  }, [progress]);

  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.layer]}>
      {PARTICLES.map((particle, index) => (
        <ConfettiParticle key={index} particle={particle} progress={progress} />
      ))}
    </View>
  );
}

interface ConfettiParticleProps {
  particle: Particle;
  progress: SharedValue<number>;
}

function ConfettiParticle({ particle, progress }: ConfettiParticleProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { color, burstX, burstY, fallY, turnCount } = particle;

  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const burstDistance = width * (1 - (1 - time) ** 6);
    return {
      opacity: interpolate(time, [0, 0.02, 0.75, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: burstX * burstDistance },
        { translateY: burstY * burstDistance + fallY * height * time ** 2 },
        { rotate: `${360 * turnCount * time}deg` },
        { scaleY: Math.cos(4 * Math.PI * turnCount * time) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.particle, { backgroundColor: colors[color] }, motionStyle]} />
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  particle: {
    position: 'absolute',
    top: '30%',
    start: '50%',
    width: 9,
    height: 14,
    borderRadius: 3,
  },
});
