import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useDocuments, useProfile } from '@/hooks/use-kyc';
import { useKycDraft } from '@/hooks/use-kyc-draft';
import { useServerTime } from '@/hooks/use-server-time';
import { isEligible } from '@/lib/kyc/eligibility';
import { listSlotStates } from '@/lib/kyc/slot-states';
import { goBack } from '@/lib/navigation';
import { KycWizard } from './kyc-wizard';
import { LockedProfile } from './locked-profile';

export function KycScreen(): ReactNode {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const documentsQuery = useDocuments();
  const { draft } = useKycDraft();
  const { today } = useServerTime();
  const profile = profileQuery.data;
  const documents = documentsQuery.data?.items;

  if (!draft.isHydrated) return null;
  if (profile === undefined || documents === undefined) {
    return (
      <Screen title={t('kyc.title')} onBack={goBack}>
        <QueryFallback
          query={{
            data: undefined,
            error: profileQuery.error ?? documentsQuery.error,
            refetch: () => Promise.all([profileQuery.refetch(), documentsQuery.refetch()]),
          }}
        />
      </Screen>
    );
  }
  if (profile?.lockReason)
    return (
      <LockedProfile
        profile={profile}
        lockReason={profile.lockReason}
        states={listSlotStates(documents, [], today)}
      />
    );
  if (!profile && !isEligible(draft.eligibility, today)) return <Redirect href="/eligibility" />;
  return <KycWizard profile={profile} states={listSlotStates(documents, draft.photos, today)} />;
}
