import type { Application } from '@ponleu/contract';
import type { ApplicationStatus } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Timeline, type TimelineStep } from '@/components/ui/timeline';
import { useFormat } from '@/hooks/use-format';

export function ApplicationTimeline({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { status, submittedAt, decisionDueAt, decidedAt, offer } = application;
  const decisionTime = decidedAt ? formatDateTime(decidedAt) : undefined;
  const expiryTime = offer ? formatDateTime(offer.expiresAt) : undefined;

  const buildPendingSteps = (reviewTitle: string): TimelineStep[] => [
    { title: reviewTitle, state: 'current' },
    {
      title: t('application.steps.decision'),
      detail: t('application.steps.expectedBy', { time: formatDateTime(decisionDueAt) }),
      state: 'coming',
    },
    {
      title: t('application.steps.sign'),
      detail: t('application.steps.ifApproved'),
      state: 'coming',
    },
  ];
  const reviewed: TimelineStep = { title: t('application.steps.reviewed'), state: 'done' };
  const buildOfferSteps = (lastStep: TimelineStep): TimelineStep[] => [
    reviewed,
    { title: t('common.status.approved'), detail: decisionTime, state: 'done' },
    lastStep,
  ];

  const laterSteps: Record<ApplicationStatus, TimelineStep[]> = {
    draft: [],
    submitted: buildPendingSteps(t('application.steps.waiting')),
    under_review: buildPendingSteps(t('application.steps.reviewing')),
    declined: [
      reviewed,
      { title: t('common.status.declined'), detail: decisionTime, state: 'stopped' },
    ],
    approved: buildOfferSteps({
      title: t('application.steps.sign'),
      detail: t('application.steps.signBefore', { time: expiryTime }),
      state: 'current',
    }),
    offer_accepted: buildOfferSteps({ title: t('common.status.offer_accepted'), state: 'done' }),
    offer_declined: buildOfferSteps({ title: t('common.status.offer_declined'), state: 'stopped' }),
    expired: buildOfferSteps({
      title: t('common.status.expired'),
      detail: expiryTime,
      state: 'stopped',
    }),
  };
  const submitted: TimelineStep = {
    title: t('common.status.submitted'),
    detail: formatDateTime(submittedAt),
    state: 'done',
  };
  return <Timeline steps={[submitted, ...laterSteps[status]]} />;
}
