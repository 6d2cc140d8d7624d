import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsWide } from '@/hooks/use-is-wide';
import { BottomBar } from './bottom-bar';
import type { Destination } from './destinations';
import { Sidebar } from './sidebar';

interface TabNavigatorProps {
  destinations: Destination[];
  backBehavior: 'history' | 'fullHistory';
}

function hasRoute({ routeName, children = [] }: Destination, name: string | undefined): boolean {
  return routeName === name || children.some((child) => child.routeName === name);
}

/** A screen with no tab of its own keeps the tab that it was opened from selected. */
function findSelectedRouteName(
  { history, routes }: BottomTabBarProps['state'],
  destinations: Destination[],
): string | undefined {
  return history
    .map(({ key }) => routes.find((route) => route.key === key)?.name)
    .map((name) => destinations.find((destination) => hasRoute(destination, name)))
    .findLast(Boolean)?.routeName;
}

/** Bottom tabs on a phone, and a sidebar on a wide screen. */
export function TabNavigator({ destinations, backBehavior }: TabNavigatorProps): ReactNode {
  const isWide = useIsWide();
  const NavigationBar = isWide ? Sidebar : BottomBar;
  return (
    <Tabs
      backBehavior={backBehavior}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      tabBar={({ state }) => (
        <NavigationBar
          destinations={destinations}
          selectedRouteName={findSelectedRouteName(state, destinations)}
        />
      )}
    />
  );
}
