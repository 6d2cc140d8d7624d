import type { Loan, StaffApplication } from '@ponleu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { LoanStatusPill, RecordStatus } from '@/components/ui/record-status';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { formatDollars } from '@/lib/application/format-dollars';

export function LoanCard({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormat();
  return (
    <LinkCard onPress={() => router.navigate(`/staff/loans/${loan.id}`)}>
      <Row wrap justify="space-between">
        <Text variant="strong">
          {t('search.amountAndTerm', {
            amount: formatAmount(loan.principal),
            months: loan.termMonths,
          })}
        </Text>
        <LoanStatusPill loan={loan} />
      </Row>
      <Text variant="small" color="muted">
        {t('search.signedAt', { paymentRef: loan.paymentRef, time: formatDateTime(loan.signedAt) })}
      </Text>
      {loan.nextDueDate !== null && (
        <Text variant="small">{t('search.balance', { amount: formatAmount(loan.balance) })}</Text>
      )}
      {loan.refundDue !== '0.00' && (
        <Text variant="small">
          {t('search.refundDue', { amount: formatAmount(loan.refundDue) })}
        </Text>
      )}
      {loan.wasEverLate && (
        <Text variant="label" color="danger">
          {t('search.wasLate', { amount: formatAmount(loan.lateFeesTotal) })}
        </Text>
      )}
      {loan.settledOn !== null && !loan.wasEverLate && (
        <Text variant="label" color="success">
          {t('search.neverLate')}
        </Text>
      )}
    </LinkCard>
  );
}

export function ApplicationCard({ application }: { application: StaffApplication }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { id, amountUsd, termMonths, status, submittedAt, declineReason } = application;
  return (
    <LinkCard onPress={() => router.navigate(`/staff/applications/${id}`)}>
      <Row wrap justify="space-between">
        <Text variant="strong">
          {t('search.amountAndTerm', {
            amount: formatDollars(amountUsd),
            months: termMonths,
          })}
        </Text>
        <RecordStatus status={status} />
      </Row>
      <Text variant="small" color="muted">
        {t('search.submittedAt', { time: formatDateTime(submittedAt) })}
      </Text>
      {declineReason && <Text variant="small">{t(`common.declineReasons.${declineReason}`)}</Text>}
    </LinkCard>
  );
}
