import type { PaymentNotice } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useFormat } from '@/hooks/use-format';

export function NoticeBanner({ notice }: { notice: PaymentNotice }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormat();
  return (
    <Banner
      icon="hourglass-top"
      title={t('repay.notice.title', { amount: formatAmount(notice.amount) })}
      message={t('repay.notice.message', { time: formatDateTime(notice.createdAt) })}
    />
  );
}
