import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoanEffect } from '@/components/loan/loan-effect';
import { ErrorBanner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { QueryFallback } from '@/components/ui/query-view';
import { StepButtons } from '@/components/ui/step-buttons';
import type { Command } from '@/hooks/use-command';
import {
  useCorrectionPreview,
  type CorrectionBody,
  type CorrectionRouteName,
} from '@/hooks/use-corrections';
import { useFormat } from '@/hooks/use-format';
import { useLoan } from '@/hooks/use-loans';
import { isClientError } from '@/lib/api/errors';
import type { Correction } from './correction';

interface ReviewProps {
  correction: Correction;
  body: CorrectionBody;
}

/** Restates a correction with its effect, or shows why the server would refuse it. */
export function CorrectionReview({
  loanId,
  correction,
  body,
}: ReviewProps & { loanId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  // Mounting refetches the loan, so the figures before are as recent as the preview's.
  const loan = useLoan(loanId);
  const preview = useCorrectionPreview(correction.routeName, correction.targetId, body);
  const { amount = correction.amount, bankTxnId = correction.bankTxnId, reason } = body;
  if (isClientError(preview.error)) return <ErrorBanner error={preview.error} />;
  if (!preview.data) return <QueryFallback query={preview} />;
  if (!loan.data) return <QueryFallback query={loan} />;
  return (
    <>
      <Card title={loan.data.borrower?.fullName}>
        <DetailRow isTotal label={t('common.terms.amount')} value={formatAmount(amount)} />
        {bankTxnId ? <DetailRow label={t('common.terms.bankTxnId')} value={bankTxnId} /> : null}
        <DetailRow label={t('common.terms.reason')} value={reason} />
      </Card>
      <Card title={t('corrections.effectTitle')}>
        <LoanEffect
          before={loan.data}
          after={'loan' in preview.data ? preview.data.loan : preview.data}
        />
      </Card>
    </>
  );
}

interface ReviewButtonsProps extends ReviewProps {
  command: Command<CorrectionRouteName>;
  onBack: () => void;
  onSuccess: () => void;
}

export function ReviewButtons({
  correction,
  body,
  command,
  onBack,
  onSuccess,
}: ReviewButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { kind, routeName, targetId } = correction;
  const preview = useCorrectionPreview(routeName, targetId, body);
  return (
    <StepButtons
      onBack={onBack}
      error={command.error}
      variant={kind === 'reversal' || kind === 'undo' ? 'danger' : 'primary'}
      label={t(`corrections.kinds.${kind}.confirm`, {
        amount: formatAmount(body.amount ?? correction.amount),
      })}
      onPress={() => command.sendRequest({ params: { id: targetId }, body }, onSuccess)}
      disabled={!preview.data}
      isPending={command.isPending}
    />
  );
}
