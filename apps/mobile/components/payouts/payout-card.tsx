import { formatNineDigits, type Payout } from '@ponleu/contract';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/banner';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CopyRow } from '@/components/ui/copy-row';
import { Divider, Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useClaimPayout } from '@/hooks/use-payouts';

export interface PayoutAction {
  kind: 'markSent' | 'release' | 'cancel' | 'takeOver';
  payout: Payout;
}

interface PayoutCardProps {
  payout: Payout;
  onAction: (action: PayoutAction) => void;
}

function ClaimButton({ loanId }: { loanId: string }): ReactNode {
  const { t } = useTranslation();
  const command = useClaimPayout();
  return (
    <>
      <ErrorBanner error={command.error} />
      <Button
        variant="secondary"
        icon="lock-open"
        label={t('payouts.claim')}
        onPress={() => command.sendRequest({ params: { id: loanId }, body: {} })}
        isPending={command.isPending}
        needsConnection
      />
    </>
  );
}

function PayoutActions({ payout, onAction }: PayoutCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { loanId, claim, account, principal } = payout;
  const renderButton = (kind: PayoutAction['kind'], props: Partial<ButtonProps>): ReactNode => (
    <Button {...props} label={t(`payouts.${kind}`)} onPress={() => onAction({ kind, payout })} />
  );
  if (!claim) return <ClaimButton loanId={loanId} />;
  if (!account) return renderButton('takeOver', { variant: 'text' });
  return (
    <>
      <Divider />
      <CopyRow
        label={t('common.profile.abaAccountNo')}
        value={formatNineDigits(account.abaAccountNo)}
        copyValue={account.abaAccountNo}
      />
      <CopyRow label={t('common.profile.abaHolderName')} value={account.abaHolderName} />
      <CopyRow
        label={t('common.terms.amount')}
        value={formatAmount(principal)}
        copyValue={principal}
      />
      <Divider />
      {renderButton('markSent', { icon: 'check' })}
      <Row wrap gap="none">
        {renderButton('release', { variant: 'text', fill: true })}
        {renderButton('cancel', { variant: 'text', fill: true })}
        <Button
          variant="text"
          fill
          label={t('payouts.openLoan')}
          onPress={() => router.navigate(`/staff/loans/${loanId}`)}
        />
      </Row>
    </>
  );
}

export const PayoutCard = memo(function PayoutCard({
  payout,
  onAction,
}: PayoutCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormat();
  const { claim, account, paymentRef } = payout;
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="strong">{payout.borrowerName}</Text>
        <Text variant="section" color="navy">
          {formatAmount(payout.principal)}
        </Text>
      </Row>
      <Row wrap justify="space-between">
        <Text variant="small" color="muted">
          {t('search.signedAt', { paymentRef, time: formatDateTime(payout.signedAt) })}
        </Text>
        {claim && (
          <StatusPill
            label={
              account
                ? t('payouts.claimedByYou')
                : t('payouts.claimedBy', { officer: claim.officerName })
            }
            tone={account ? 'success' : 'warning'}
          />
        )}
      </Row>
      <PayoutActions payout={payout} onAction={onAction} />
    </Card>
  );
});
