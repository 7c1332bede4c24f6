import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { ENTER_TIMING, EXIT_DURATION_MS, EXIT_TIMING } from '@/constants/motion';
import { MAX_CONTENT_WIDTH, RADII, SCREEN_PADDING, SPACING } from '@/constants/theme';
import { usePageFrame } from '@/hooks/use-page-frame';
import { useReduceMotion } from '@/hooks/use-reduce-motion';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';

const SLIDE_DISTANCE = 120;

interface SheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Called by the backdrop, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet for a short choice. It dismisses the keyboard, so it holds no text field. */
export function Sheet(props: SheetProps): ReactNode {
  const { isVisible, title, onClose } = props;
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isVisible || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isMounted]);

  if (!isMounted) return null;

  // iOS cannot present or dismiss a modal route while a `Modal` is closing. An overlay presents no
  // view controller, so a button in the sheet can navigate.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <SheetContent {...props} />
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <SheetContent {...props} />
    </Modal>
  );
}

function SheetContent({ isVisible, title, message, onClose, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pageFrame = usePageFrame();
  const isMotionReduced = useReduceMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
    progress.set(isVisible ? withTiming(1, ENTER_TIMING) : withTiming(0, EXIT_TIMING));
  }, [isVisible, progress]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: isMotionReduced ? 0 : (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <Animated.View
      aria-hidden={!isVisible}
      accessibilityViewIsModal={isVisible}
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.backdrop },
        !isVisible && styles.closing,
        fadeStyle,
      ]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.page, pageFrame, { paddingTop: insets.top + SPACING.xl }]}>
        <Animated.View style={[styles.panel, { backgroundColor: colors.surface }, slideStyle]}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            <View style={styles.actions}>{children}</View>
          </ScrollView>
        </Animated.View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  page: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.xxl },
  actions: { gap: SPACING.sm, marginTop: SPACING.lg },
});
