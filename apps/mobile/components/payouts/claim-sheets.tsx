import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useClaimPayout, useReleasePayout } from '@/hooks/use-payouts';
import { PayoutSummary, type PayoutSheetProps } from './payout-summary';

export function TakeOverSheet({ payout, onClose }: PayoutSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const command = useClaimPayout();
  const { loanId, claim } = payout;
  return (
    <ConfirmSheet
      title={t('payouts.takeOverTitle')}
      confirmLabel={t('payouts.confirmTakeOver')}
      onConfirm={() =>
        command.sendRequest(
          { params: { id: loanId }, body: { takeOverFrom: claim?.officerId } },
          onClose,
        )
      }
      onClose={onClose}
      command={command}
      isDestructive
    >
      {claim && (
        <Banner
          tone="warning"
          icon="warning-amber"
          title={t('payouts.takeOverWarning', { officer: claim.officerName })}
          message={t('payouts.takeOverMessage', { time: formatDateTime(claim.claimedAt) })}
        />
      )}
      <PayoutSummary payout={payout} />
    </ConfirmSheet>
  );
}

export function ReleaseSheet({ payout, onClose }: PayoutSheetProps): ReactNode {
  const { t } = useTranslation();
  const command = useReleasePayout();
  return (
    <ConfirmSheet
      title={t('payouts.releaseTitle')}
      confirmLabel={t('payouts.confirmRelease')}
      onConfirm={() => command.sendRequest({ params: { id: payout.loanId } }, onClose)}
      onClose={onClose}
      command={command}
    >
      <PayoutSummary payout={payout} />
      <Text color="muted">{t('payouts.releaseMessage')}</Text>
    </ConfirmSheet>
  );
}
