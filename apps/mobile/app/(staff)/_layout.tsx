import { Redirect, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import {
  COLLECTOR_TABS,
  OFFICER_SIDEBAR,
  OFFICER_TABS,
} from '@/components/navigation/destinations';
import { QueryScope } from '@/components/navigation/query-scope';
import { TabNavigator } from '@/components/navigation/tab-navigator';
import { useIsWide } from '@/hooks/use-is-wide';
import { useSession } from '@/store/session';

function isOfficerPath(pathname: string): boolean {
  const isCollectorTab = COLLECTOR_TABS.some(({ routeName }) => pathname === `/${routeName}`);
  return pathname.startsWith('/staff/') && !isCollectorTab;
}

/** Detail screens are in this navigator too, so the sidebar stays beside them. */
export default function StaffLayout(): ReactNode {
  const user = useSession((state) => state.user);
  const pathname = usePathname();
  const officerDestinations = useIsWide() ? OFFICER_SIDEBAR : OFFICER_TABS;
  const isCollector = user?.role === 'collector';
  if (isCollector && isOfficerPath(pathname)) return <Redirect href="/" />;
  return (
    <QueryScope key={user?.id}>
      <TabNavigator
        destinations={isCollector ? COLLECTOR_TABS : officerDestinations}
        backBehavior="fullHistory"
      />
    </QueryScope>
  );
}
