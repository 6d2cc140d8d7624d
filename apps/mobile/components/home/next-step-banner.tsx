import type { Home } from '@ponleu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerProps } from '@/components/ui/banner';
import { useFormat } from '@/hooks/use-format';
import { findNextStep, type NextStepKind } from '@/lib/next-step';

const APPEARANCES: Record<NextStepKind, Pick<BannerProps, 'tone' | 'icon'>> = {
  start: { icon: 'fact-check' },
  finishKyc: { icon: 'photo-camera' },
  apply: { icon: 'task-alt' },
  declined: { tone: 'neutral' },
  underReview: { icon: 'hourglass-top' },
  retake: { tone: 'warning', icon: 'photo-camera' },
  offer: { tone: 'success' },
  awaitingPayout: { icon: 'account-balance' },
};

export function NextStepBanner({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const step = findNextStep(home);
  if (!step) return null;
  const deadline = home.application?.offer?.expiresAt ?? home.application?.decisionDueAt;
  const isDelayed = step.kind === 'underReview' && home.application?.flagged;
  return (
    <Banner
      {...APPEARANCES[step.kind]}
      title={t(`home.steps.${step.kind}.title`)}
      message={
        isDelayed
          ? t('home.decisionDelayed')
          : t(`home.steps.${step.kind}.message`, { time: deadline && formatDateTime(deadline) })
      }
      action={{
        label: t(`home.steps.${step.kind}.action`),
        onPress: () => router.navigate(step.href),
      }}
    />
  );
}
