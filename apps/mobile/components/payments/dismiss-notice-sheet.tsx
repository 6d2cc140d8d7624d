import type { ListedNotice } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useDismissNotice } from '@/hooks/use-notices';

export function DismissNoticeSheet({
  notice,
  onClose,
}: {
  notice: ListedNotice;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const command = useDismissNotice();
  return (
    <ConfirmSheet
      title={t('payments.notices.dismissTitle')}
      confirmLabel={t('payments.notices.dismissConfirm')}
      command={command}
      onConfirm={() => command.sendRequest({ params: { id: notice.id } }, onClose)}
      onClose={onClose}
    >
      <Text>
        {t('payments.notices.dismissMessage', {
          name: notice.borrowerName,
          amount: formatAmount(notice.amount),
        })}
      </Text>
    </ConfirmSheet>
  );
}
