import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { listBorrowerTabs } from '@/components/navigation/destinations';
import { TabNavigator } from '@/components/navigation/tab-navigator';
import { useHome } from '@/hooks/use-home';
import { clearNewBorrowerFlag, useSession } from '@/store/session';

export default function BorrowerTabsLayout(): ReactNode {
  const tabs = listBorrowerTabs(useHome().data?.unreadCount ?? 0);
  const isNewBorrower = useSession((state) => state.isNewBorrower);

  // Pushed over the tabs, so that going back from the questions leads to Home.
  useEffect(() => {
    if (!isNewBorrower) return;
    clearNewBorrowerFlag();
    router.push('/eligibility');
  }, [isNewBorrower]);

  return <TabNavigator destinations={tabs} backBehavior="history" />;
}
