import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBarInsetContext } from '@/components/ui/screen';
import { useAppState } from '@/stores/runtime-context';

import { renderScreenLayout } from './fold-page';
import { getTabBarOffset, TAB_BAR_HEIGHT, TabBar, TODAY_ROUTE_NAME } from './tab-bar';

export function TabNavigator(): ReactNode {
  const tabBarInset = getTabBarOffset(useSafeAreaInsets().bottom) + TAB_BAR_HEIGHT;
  const isFoldClosed = useAppState((state) => state.posture.kind === 'closed');

  function renderTabBar(props: BottomTabBarProps): ReactNode {
    const isOnToday = props.state.routes[props.state.index]?.name === TODAY_ROUTE_NAME;
    // On the cover, the card fills the display and its rail has a menu of the tabs.
    return isFoldClosed && isOnToday ? null : <TabBar {...props} />;
  }

  return (
    <TabBarInsetContext value={tabBarInset}>
      <Tabs
        tabBar={renderTabBar}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name={TODAY_ROUTE_NAME} />
      </Tabs>
    </TabBarInsetContext>
  );
}
