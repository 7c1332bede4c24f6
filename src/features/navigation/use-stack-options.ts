import type { NativeStackNavigationOptions } from 'expo-router';

import { useReduceMotion } from '@/hooks/use-reduce-motion';
import { useTheme } from '@/hooks/use-theme';

/** Full screen, so that safe areas and keyboard avoidance work as on a pushed screen. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = { presentation: 'fullScreenModal' };

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const isMotionReduced = useReduceMotion();
  return {
    headerShown: false,
    animation: isMotionReduced ? 'fade' : 'default',
    contentStyle: { backgroundColor: colors.background },
  };
}
