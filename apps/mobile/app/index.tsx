import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { HOME_PATHS } from '@/components/navigation/destinations';
import { useSession } from '@/store/session';

export default function IndexRoute(): ReactNode {
  const user = useSession((state) => state.user);
  return <Redirect href={user ? HOME_PATHS[user.role] : '/welcome'} />;
}
