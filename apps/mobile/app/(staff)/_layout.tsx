import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import {
  COLLECTOR_TABS,
  OFFICER_ONLY_ROUTE_NAMES,
  OFFICER_SIDEBAR,
  OFFICER_TABS,
} from '@/components/navigation/destinations';
import { QueryScope } from '@/components/navigation/query-scope';
import { TabNavigator } from '@/components/navigation/tab-navigator';
import { useIsWide } from '@/hooks/use-is-wide';
import { useSession } from '@/store/session';

/** Detail screens are in this navigator too, so the sidebar stays beside them. */
export default function StaffLayout(): ReactNode {
  const user = useSession((state) => state.user);
  const officerDestinations = useIsWide() ? OFFICER_SIDEBAR : OFFICER_TABS;
  const isOfficer = user?.role === 'officer';
  return (
    <QueryScope key={user?.id}>
      <TabNavigator
        destinations={isOfficer ? officerDestinations : COLLECTOR_TABS}
        backBehavior="fullHistory"
      >
        <Tabs.Protected guard={isOfficer}>
          {OFFICER_ONLY_ROUTE_NAMES.map((routeName) => (
            <Tabs.Screen key={routeName} name={routeName} />
          ))}
        </Tabs.Protected>
        {COLLECTOR_TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </TabNavigator>
    </QueryScope>
  );
}
