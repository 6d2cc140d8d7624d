import type { StaffApplication } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/ui/status-pill';
import { useFormat } from '@/hooks/use-format';
import { useServerTime } from '@/hooks/use-server-time';

export function DeadlinePill({ application }: { application: StaffApplication }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const remainingMs = Date.parse(application.decisionDueAt) - useServerTime().now.getTime();
  return application.flagged ? (
    <StatusPill
      label={t('review.timeOver', { duration: formatDuration(-remainingMs) })}
      tone="danger"
    />
  ) : (
    <StatusPill
      label={t('review.timeLeft', { duration: formatDuration(remainingMs) })}
      tone="info"
    />
  );
}
