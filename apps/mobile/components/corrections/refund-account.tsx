import { formatNineDigits } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { CopyRow } from '@/components/ui/copy-row';
import { DetailRow } from '@/components/ui/detail-row';
import { QueryView } from '@/components/ui/query-view';
import { useLoanApplication } from '@/hooks/use-corrections';

/** The account that was frozen on the application. Money goes to no other. */
export function RefundAccount({ applicationId }: { applicationId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useLoanApplication(applicationId);
  return (
    <QueryView query={query}>
      {({ offer }) =>
        offer?.isAccountHidden ? (
          <Banner icon="lock-outline" message={t('review.accountHidden')} />
        ) : (
          offer && (
            <Card title={t('corrections.refundAccount')}>
              <CopyRow
                label={t('common.profile.abaAccountNo')}
                value={formatNineDigits(offer.abaAccountNo)}
                copyValue={offer.abaAccountNo}
              />
              <DetailRow label={t('common.profile.abaHolderName')} value={offer.abaHolderName} />
            </Card>
          )
        )
      }
    </QueryView>
  );
}
