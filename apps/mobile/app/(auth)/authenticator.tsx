import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthenticatorScreen } from '@/components/auth/authenticator-screen';
import { useSession } from '@/store/session';

export default function AuthenticatorRoute(): ReactNode {
  const pendingStaff = useSession((state) => state.pendingStaff);
  return pendingStaff ? <AuthenticatorScreen /> : <Redirect href="/sign-in" />;
}
