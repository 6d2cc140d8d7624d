import type { Offer } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { useDeclineOffer } from '@/hooks/use-application';
import { useFormat } from '@/hooks/use-format';

interface DeclineOfferSheetProps {
  applicationId: string;
  offer: Offer;
  onClose: () => void;
}

export function DeclineOfferSheet({
  applicationId,
  offer,
  onClose,
}: DeclineOfferSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const command = useDeclineOffer();
  return (
    <ConfirmSheet
      title={t('offer.declineTitle')}
      confirmLabel={t('offer.declineConfirm')}
      command={command}
      onConfirm={() => command.sendRequest({ params: { id: applicationId }, body: {} })}
      onClose={onClose}
      isDestructive
    >
      <Text>{t('offer.declineMessage', { amount: formatAmount(offer.principal) })}</Text>
    </ConfirmSheet>
  );
}
