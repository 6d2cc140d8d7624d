import type { KycLockReason, Profile } from '@ponleu/contract';
import { isSameSlot } from '@ponleu/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { useHome } from '@/hooks/use-home';
import { buildCaptureHref } from '@/lib/kyc/capture-link';
import type { SlotState } from '@/lib/kyc/slot-states';
import { goBack } from '@/lib/navigation';
import { ProfileSummary } from './profile-summary';
import { SlotList } from './slot-list';

interface LockedProfileProps {
  profile: Profile;
  lockReason: KycLockReason;
  states: SlotState[];
}

export function LockedProfile({ profile, lockReason, states }: LockedProfileProps): ReactNode {
  const { t } = useTranslation();
  const retakes = useHome().data?.application?.retakes ?? [];
  return (
    <Screen title={t('kyc.title')} onBack={goBack}>
      <Banner
        icon="lock-outline"
        title={t('kyc.locked.title')}
        message={t(`kyc.locked.${lockReason}`)}
      />
      <SlotList
        title={t('kyc.locked.retakesTitle')}
        states={retakes.map((slot) => ({ slot, status: 'missing' }))}
        onSelect={({ slot }) => router.navigate(buildCaptureHref(slot))}
      />
      <ProfileSummary profile={profile} />
      <SlotList
        title={t('kyc.photos.title')}
        states={states.filter(
          ({ slot, status }) =>
            status === 'sent' && !retakes.some((retake) => isSameSlot(retake, slot)),
        )}
      />
    </Screen>
  );
}
