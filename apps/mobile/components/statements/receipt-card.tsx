import type { LoanSuggestion, Receipt } from '@ponleu/contract';
import { isUnsettled } from '@ponleu/rules';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card, LinkCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { ReceiptSummary } from './receipt-summary';

export type ReceiptAction =
  { kind: 'assign'; receipt: Receipt; paymentRef: string } | { kind: 'dismiss'; receipt: Receipt };

function SuggestionCard({
  suggestion,
  onPress,
}: {
  suggestion: LoanSuggestion;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { borrowerName: name, paymentRef, status } = suggestion;
  const facts = [
    ...suggestion.evidence.map((evidence) => t(`statements.receipts.evidence.${evidence}`)),
    isUnsettled(status)
      ? t('statements.receipts.nextPayment', { amount: formatAmount(suggestion.nextPaymentAmount) })
      : t(`common.status.${status}`),
  ];
  return (
    <LinkCard isSelected onPress={onPress}>
      <Text variant="strong" color="navy">
        {t('statements.receipts.suggestion', { name, paymentRef })}
      </Text>
      <Text variant="small" color="muted">
        {facts.join(' · ')}
      </Text>
    </LinkCard>
  );
}

interface ReceiptCardProps {
  receipt: Receipt;
  onAction: (action: ReceiptAction) => void;
}

export const ReceiptCard = memo(function ReceiptCard({
  receipt,
  onAction,
}: ReceiptCardProps): ReactNode {
  const { t } = useTranslation();
  const { dismissalReason: reason } = receipt;
  const isAssignable = receipt.currency === 'USD';
  const startAssignment = (paymentRef: string): void =>
    onAction({ kind: 'assign', receipt, paymentRef });
  return (
    <Card>
      <ReceiptSummary receipt={receipt} />
      <Text variant="small" color="warning">
        {reason === null
          ? receipt.explanation
          : t('statements.receipts.dismissalReason', { reason })}
      </Text>
      {isAssignable &&
        receipt.suggestions.map((suggestion) => (
          <SuggestionCard
            key={suggestion.loanId}
            suggestion={suggestion}
            onPress={() => startAssignment(suggestion.paymentRef)}
          />
        ))}
      <Row wrap>
        {isAssignable && (
          <Button
            variant="secondary"
            label={t('statements.assign.title')}
            onPress={() => startAssignment('')}
          />
        )}
        {reason === null && (
          <Button
            variant="text"
            label={t('statements.dismiss.title')}
            onPress={() => onAction({ kind: 'dismiss', receipt })}
          />
        )}
      </Row>
    </Card>
  );
});
