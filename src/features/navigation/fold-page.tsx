import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPhysicalMargins, getPhysicalRowStyle } from '@/components/ui/physical-direction';
import { TabBarInsetContext } from '@/components/ui/screen';
import type { Fold } from '@/domain/posture';
import { SceneImage } from '@/features/poster/scene-image';
import { PageFrameContext } from '@/hooks/use-page-frame';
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

/** Overlays are physically left of a vertical fold, and below a horizontal one. */
export function PageFrameProvider({ children }: { children: ReactNode }): ReactNode {
  const fold = useAppState(selectDividingFold);
  const { left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const pageFrame = {
    ...getPhysicalMargins(left, fold?.orientation === 'vertical' ? width - fold.x : right),
    marginTop: fold?.orientation === 'horizontal' ? fold.y + fold.height : 0,
  };
  return <PageFrameContext value={pageFrame}>{children}</PageFrameContext>;
}

/** A navigator's `screenLayout`. */
export function renderScreenLayout(props: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  if (FULL_WINDOW_ROUTE_NAMES.includes(props.route.name)) return props.children;
  return <FoldPage>{props.children}</FoldPage>;
}

/**
 * Keeps a screen on one page, with a scene on the other. The screen stays mounted when folding.
 * It is above a horizontal fold, because the keyboard covers the lower page.
 */
function FoldPage({ children }: { children: ReactNode }): ReactNode {
  const fold = useAppState(selectDividingFold);
  const insets = useSafeAreaInsets();
  const tabBarInset = use(TabBarInsetContext);
  const isLeftPage = fold?.orientation === 'vertical';
  const isTopPage = fold?.orientation === 'horizontal';
  const pageSize = fold && (isLeftPage ? { width: fold.x } : { height: fold.y });
  const pageInsets = {
    ...insets,
    right: isLeftPage ? 0 : insets.right,
    bottom: isTopPage ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, isLeftPage && getPhysicalRowStyle()]}>
      <View style={pageSize ?? styles.fill}>
        <SafeAreaInsetsContext value={pageInsets}>
          <TabBarInsetContext value={isTopPage ? 0 : tabBarInset}>{children}</TabBarInsetContext>
        </SafeAreaInsetsContext>
      </View>
      {fold && <SceneImage sceneId="trail" verticalPosition={0.45} style={styles.fill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
