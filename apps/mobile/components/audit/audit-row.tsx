import type { AuditEvent } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useSlotLabel } from '@/hooks/use-slot-label';

const SEPARATOR = ' · ';

export function AuditRow({ event }: { event: AuditEvent }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormat();
  const getSlotLabel = useSlotLabel();
  const { details } = event;
  const actorName =
    event.staffName ?? t(event.actorRole === 'borrower' ? 'audit.byBorrower' : 'audit.bySystem');
  const facts = [
    details.entryKind && t(`audit.kinds.${details.entryKind}`),
    details.channel && t(`audit.kinds.${details.channel}`),
    event.amount && formatAmount(event.amount),
    details.bankTxnId,
    details.kind &&
      getSlotLabel({ kind: details.kind, monthCovered: details.monthCovered ?? null }),
    details.photoCount && t('audit.photoCount', { count: details.photoCount }),
    details.previousOfficerName && t('audit.takenFrom', { officer: details.previousOfficerName }),
    details.declineReason && t(`common.declineReasons.${details.declineReason}`),
    details.reason,
  ].filter(Boolean);
  return (
    <Column role="listitem" gap="sm">
      <Divider />
      <Column gap="none">
        <Text variant="strong">{t(`audit.actions.${event.action}`)}</Text>
        {facts.length > 0 && <Text variant="small">{facts.join(SEPARATOR)}</Text>}
        <Text variant="small" color="muted">
          {[actorName, formatDateTime(event.at)].join(SEPARATOR)}
        </Text>
      </Column>
    </Column>
  );
}
