import type { ReactElement, ReactNode } from 'react';
import { I18nManager, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Fold } from '@/domain/posture';
import { SceneImage } from '@/features/poster/scene-image';
import { PageFrameContext, type PageFrame } from '@/hooks/use-page-frame';
import type { AppState } from '@/stores/app-state';
import { useAppState } from '@/stores/runtime-context';

/** Routes that hold a navigator, and Today, which has its own layout for each posture. */
const FULL_WINDOW_ROUTE_NAMES = ['(app)', '(tabs)', 'index'];

/** Returns the fold that content must avoid. Lists scroll across a gapless horizontal fold. */
function selectDividingFold({ posture }: AppState): Fold | null {
  if (posture.kind !== 'open') return null;
  const { fold } = posture;
  return fold.orientation === 'vertical' || fold.height > 0 ? fold : null;
}

export function PageFrameProvider({ children }: { children: ReactNode }): ReactNode {
  const fold = useAppState(selectDividingFold);
  const { width } = useWindowDimensions();
  return <PageFrameContext value={getPageFrame(fold, width)}>{children}</PageFrameContext>;
}

/** The page is physically left of a vertical fold, and below a horizontal one. */
function getPageFrame(fold: Fold | null, windowWidth: number): PageFrame {
  if (!fold) return {};
  if (fold.orientation === 'horizontal') return { marginTop: fold.y + fold.height };
  const rightMargin = windowWidth - fold.x;
  return I18nManager.isRTL ? { marginStart: rightMargin } : { marginEnd: rightMargin };
}

/** A navigator's `screenLayout`. */
export function renderScreenLayout(props: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  if (FULL_WINDOW_ROUTE_NAMES.includes(props.route.name)) return props.children;
  return <FoldPage>{props.children}</FoldPage>;
}

/** Keeps a screen on one page, with a scene on the other. The screen stays mounted when folding. */
function FoldPage({ children }: { children: ReactNode }): ReactNode {
  const fold = useAppState(selectDividingFold);
  const insets = useSafeAreaInsets();
  const { marginStart, marginEnd, marginTop } = getPageFrame(fold, useWindowDimensions().width);
  const isSideBySide = fold?.orientation === 'vertical';
  const foldSideInset = isSideBySide ? { right: 0 } : { top: 0 };

  return (
    <View style={[styles.fill, isSideBySide && styles.sideBySide]}>
      {fold && (
        <SceneImage
          sceneId="trail"
          style={{ width: marginStart ?? marginEnd, height: marginTop }}
        />
      )}
      <View style={styles.fill}>
        <SafeAreaInsetsContext value={fold ? { ...insets, ...foldSideInset } : insets}>
          {children}
        </SafeAreaInsetsContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: I18nManager.isRTL ? 'row' : 'row-reverse' },
});
