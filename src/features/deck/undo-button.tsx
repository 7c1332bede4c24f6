import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { announceMessage } from '@/components/ui/announcements';
import { CircularGauge } from '@/components/ui/circular-gauge';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { UNDO_WINDOW_MS } from '@/domain/cards';
import { useTheme } from '@/hooks/use-theme';
import { undoCardAction } from '@/stores/deck-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';

interface UndoButtonProps {
  size: number;
  /** Shown inside the ring. */
  children: ReactNode;
  /** Shown below the ring. */
  caption?: ReactNode;
}

/** Its ring shows the remaining time. That is information, so it also runs with reduce motion. */
export function UndoButton({ size, children, caption }: UndoButtonProps): ReactNode {
  const { colors } = useTheme();
  const runtime = useRuntime();
  const undo = useAppState((state) => state.undo);
  const remainingFraction = useSharedValue(0);

  useEffect(() => {
    const remainingMs = undo ? undo.expiresAt - runtime.services.clock.getTimestamp() : 0;
    const duration = Math.max(0, Math.min(UNDO_WINDOW_MS, remainingMs));
    remainingFraction.set(duration / UNDO_WINDOW_MS);
    remainingFraction.set(
      withTiming(0, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [undo, runtime, remainingFraction]);

  function undoAction(): void {
    undoCardAction(runtime);
    announceMessage('Undone. The card is back.');
  }

  return (
    <Touchable aria-label="Undo" disabled={!undo} onPress={undoAction} style={styles.button}>
      <CircularGauge fraction={remainingFraction} size={size} strokeWidth={3} color={colors.accent}>
        {children}
      </CircularGauge>
      {caption}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
