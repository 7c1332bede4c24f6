import { BlurView } from 'expo-blur';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useRef, useState, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, SCREEN_PADDING, SPACING } from '@/constants/theme';
import { useScrollToFocusedInput } from '@/hooks/use-scroll-to-focused-input';
import { useTheme } from '@/hooks/use-theme';

import { getPhysicalPadding } from './physical-direction';

const BLUR_SCROLL_OFFSET = 24;

/** How far the content's rounded top edge covers the bottom of a hero. */
export const HERO_OVERLAP = RADII.poster;

/** The height that the floating tab bar covers, from the bottom of the window. 0 outside tabs. */
export const TabBarInsetContext = createContext(0);

interface ScreenProps {
  children: ReactNode;
  /** Stays above the scrolling content, such as a `TitleBar`. */
  header?: ReactNode;
  /** Edge-to-edge artwork that scrolls with the content. It applies the top safe area itself. */
  hero?: ReactNode;
  /** Stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
}

/** Returns the distances from the window's edges that content keeps clear. */
export function useContentInsets(): { top: number; bottom: number; left: number; right: number } {
  const insets = useSafeAreaInsets();
  const tabBarInset = use(TabBarInsetContext);
  return {
    ...insets,
    top: insets.top + SPACING.md,
    bottom: Math.max(tabBarInset + SPACING.lg, insets.bottom + SPACING.sm),
  };
}

/** Owns safe areas, tab-bar clearance, scrolling, keyboard avoidance and the status-bar blur. */
export function Screen({ children, header, hero, footer, scrollRef }: ScreenProps): ReactNode {
  const { colors, scheme } = useTheme();
  const safeArea = useSafeAreaInsets();
  const insets = useContentInsets();
  const defaultScrollRef = useRef<ScrollView>(null);
  const scrollViewRef = scrollRef ?? defaultScrollRef;
  const scrollOffsetRef = useRef(0);
  const [isScrolled, setIsScrolled] = useState(false);
  useScrollToFocusedInput(scrollViewRef, scrollOffsetRef);

  function trackScrollOffset(offset: number): void {
    scrollOffsetRef.current = offset;
    setIsScrolled(offset > BLUR_SCROLL_OFFSET);
  }

  const background = { backgroundColor: colors.background };
  const sideInsets = getPhysicalPadding(insets.left, insets.right);
  const contentInsets = {
    paddingTop: header ? SPACING.sm : insets.top,
    paddingBottom: footer ? SPACING.lg : insets.bottom + SPACING.sm,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom safe area, so the padding for that area goes behind it.
      keyboardVerticalOffset={-safeArea.bottom}
      style={[styles.fill, background]}
    >
      {Boolean(hero) && !isScrolled && <HeroStatusBar />}
      {Boolean(header) && (
        <View style={[sideInsets, { paddingTop: insets.top, paddingBottom: SPACING.sm }]}>
          <View style={styles.column}>{header}</View>
        </View>
      )}
      <ScrollView
        ref={scrollViewRef}
        style={styles.fill}
        contentContainerStyle={styles.grow}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={(event) => trackScrollOffset(event.nativeEvent.contentOffset.y)}
      >
        {hero}
        <View
          style={[
            styles.grow,
            background,
            sideInsets,
            contentInsets,
            Boolean(hero) && styles.overHero,
          ]}
        >
          <View style={[styles.column, styles.content]}>{children}</View>
        </View>
      </ScrollView>
      {Boolean(footer) && (
        <View style={[sideInsets, { paddingTop: SPACING.sm, paddingBottom: insets.bottom }]}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      )}
      {isScrolled && !header && (
        <BlurView
          // Android draws only the tint. Its blur needs a `BlurTargetView` around the content, whose
          // children vanish as soon as a back transition starts (expo-blur 57.0.3).
          intensity={100}
          tint={scheme === 'dark' ? 'systemThickMaterialDark' : 'systemChromeMaterialLight'}
          style={[styles.statusBarBlur, { height: safeArea.top }]}
        />
      )}
    </KeyboardAvoidingView>
  );
}

function HeroStatusBar(): ReactNode {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
  },
  content: { flexGrow: 1, gap: SPACING.lg },
  overHero: {
    marginTop: -HERO_OVERLAP,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: HERO_OVERLAP,
    borderTopRightRadius: HERO_OVERLAP,
  },
  footer: { gap: SPACING.sm },
  statusBarBlur: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
