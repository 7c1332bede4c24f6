import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon-paths';
import { Touchable } from '@/components/ui/touchable';
import { HEIGHTS, RADII, SPACING } from '@/constants/theme';
import { usePageFrame } from '@/hooks/use-page-frame';
import { useTheme } from '@/hooks/use-theme';

interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
}

export const TODAY_ROUTE_NAME = 'index';

const TABS: Tab[] = [
  { routeName: TODAY_ROUTE_NAME, label: 'Today', icon: 'deck' },
  { routeName: 'habits', label: 'Habits', icon: 'list' },
  { routeName: 'trends', label: 'Trends', icon: 'chart' },
  { routeName: 'settings', label: 'Settings', icon: 'sliders' },
];

export const TAB_BAR_HEIGHT = HEIGHTS.chip + 2 * SPACING.sm;

/** Returns the gap below the tab bar. The bar sits just above the home indicator. */
export function getTabBarOffset(safeAreaBottom: number): number {
  return Math.max(safeAreaBottom, SPACING.md);
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors, shadows, scheme } = useTheme();
  const pageFrame = usePageFrame();
  const selectedRouteName = state.routes[state.index]?.name;
  const hasGlass = isLiquidGlassAvailable() && isGlassEffectAPIAvailable();
  const solidStyle = {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.floating,
  };

  return (
    <View style={[styles.container, pageFrame, { bottom: getTabBarOffset(insets.bottom) }]}>
      <GlassView
        role="tablist"
        colorScheme={scheme}
        style={[styles.capsule, !hasGlass && solidStyle]}
      >
        {TABS.map(({ routeName, label, icon }, index) => {
          const isSelected = routeName === selectedRouteName;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityValue={{ text: describeTabPosition(index) }}
              onPress={() => navigation.navigate(routeName)}
              style={[
                styles.tab,
                isSelected && [styles.selectedTab, { backgroundColor: colors.accentContainer }],
              ]}
            >
              <Icon name={icon} size={24} />
              {isSelected && (
                <AppText variant="label" maxFontSizeMultiplier={1.2} numberOfLines={1}>
                  {label}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </GlassView>
    </View>
  );
}

/** The `tab` role maps to no trait on iOS, so VoiceOver would read a tab as plain text. */
function describeTabPosition(index: number): string | undefined {
  return Platform.OS === 'ios' ? `Tab, ${index + 1} of ${TABS.length}` : undefined;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    maxWidth: '94%',
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
  tab: {
    flexShrink: 1,
    width: 56,
    height: HEIGHTS.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.full,
  },
  selectedTab: { flexShrink: 0, width: 124 },
});
