import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useSavedActRefresh } from '../hooks/useActs';
import { useAccountSync, useAdvocateOnboarding } from '../hooks/useAuth';
import { useBackgroundBookmarkSync } from '../hooks/useBookmarks';
import { useWithdrawnFormCheck } from '../hooks/useForms';
import { TabBarClearanceContext } from '../hooks/useInsets';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ActsScreen } from '../screens/library/ActsScreen';
import { BlogsScreen } from '../screens/library/BlogsScreen';
import { FormsScreen } from '../screens/library/FormsScreen';
import { AdvocateSearchScreen } from '../screens/user/AdvocateSearchScreen';
import { FloatingTabBar, TAB_BAR_CLEARANCE } from './FloatingTabBar';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs(): ReactElement {
  useAccountSync();
  useSavedActRefresh();
  useWithdrawnFormCheck();
  useBackgroundBookmarkSync();
  useAdvocateOnboarding();
  return (
    <TabBarClearanceContext value={TAB_BAR_CLEARANCE}>
      <Tabs.Navigator
        tabBar={(props) => <FloatingTabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Advocates" getComponent={() => AdvocateSearchScreen} />
        <Tabs.Screen name="Blogs" getComponent={() => BlogsScreen} />
        <Tabs.Screen name="Forms" getComponent={() => FormsScreen} />
        <Tabs.Screen name="Acts" getComponent={() => ActsScreen} />
        <Tabs.Screen name="Account" getComponent={() => AccountScreen} />
      </Tabs.Navigator>
    </TabBarClearanceContext>
  );
}
