import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

const TRACK_OPACITY = 0.28;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CircularGaugeProps {
  /** From 0 to 1, clockwise from the top. */
  fraction: number | SharedValue<number>;
  size: number;
  strokeWidth: number;
  color: string;
  /** Shown in the centre. */
  children?: ReactNode;
}

export function CircularGauge({
  fraction,
  size,
  strokeWidth,
  color,
  children,
}: CircularGaugeProps): ReactNode {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke: color,
    strokeWidth,
  };

  const arcProps = useAnimatedProps(() => {
    const currentFraction = typeof fraction === 'number' ? fraction : fraction.get();
    return {
      strokeDashoffset: circumference * (1 - currentFraction),
      // An empty arc would still draw its round caps.
      strokeOpacity: currentFraction > 0 ? 1 : 0,
    };
  });

  return (
    <View style={[styles.gauge, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.circles]}>
        <Svg width={size} height={size}>
          <Circle {...circle} strokeOpacity={TRACK_OPACITY} />
          <AnimatedCircle
            {...circle}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  circles: { transform: [{ rotate: '-90deg' }] },
});
