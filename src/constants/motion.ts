import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

export const ENTER_DURATION_MS = 220;
export const EXIT_DURATION_MS = 160;

// Reanimated reads the reduce-motion setting only at launch. Animations therefore opt out of its
// handling, and their components follow `useReduceMotion`.

export const ENTER_TIMING: WithTimingConfig = {
  duration: ENTER_DURATION_MS,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

export const EXIT_TIMING: WithTimingConfig = {
  duration: EXIT_DURATION_MS,
  reduceMotion: ReduceMotion.Never,
};
