import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { SmsCodeScreen } from '@/components/auth/sms-code-screen';
import { useSession } from '@/store/session';

/** The phone number is in memory and not in the URL, so it stays out of the browser's history. */
export default function CodeRoute(): ReactNode {
  const { codeRequest, pendingStaff } = useSession();
  if (codeRequest) return <SmsCodeScreen {...codeRequest} />;
  return <Redirect href={pendingStaff ? '/authenticator' : '/sign-in'} />;
}
