import { formatNineDigits } from '@ponleu/contract';
import { calculateQuote, createTerms, formatUsd } from '@ponleu/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DetailRow } from '@/components/ui/detail-row';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useSubmitApplication } from '@/hooks/use-application';
import { useProfile } from '@/hooks/use-kyc';
import { clearApplicationDrafts } from '@/lib/application/clear-drafts';
import { useLoanDraft } from '@/store/loan-draft';

interface SubmitSheetProps {
  creditLimitUsd: number;
  onClose: () => void;
}

export function SubmitSheet({ creditLimitUsd, onClose }: SubmitSheetProps): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const choice = useLoanDraft(creditLimitUsd);
  const command = useSubmitApplication();
  const quote = calculateQuote(createTerms(choice.amountUsd, choice.termMonths));

  function submitApplication(): void {
    command.sendRequest({ body: choice }, ({ id, userId }) => {
      onClose();
      router.replace(`/application/${id}`);
      void clearApplicationDrafts(userId);
    });
  }

  return (
    <ConfirmSheet
      title={t('calculator.confirmTitle')}
      confirmLabel={t('calculator.confirm')}
      command={command}
      onConfirm={submitApplication}
      onClose={onClose}
    >
      <Column gap="sm">
        <DetailRow label={t('calculator.amount')} value={formatUsd(quote.principalCents)} />
        <DetailRow
          label={t('common.terms.term')}
          value={t('calculator.termOption', { months: choice.termMonths, days: quote.termDays })}
        />
        {profile && (
          <DetailRow
            label={t('calculator.payoutAccount')}
            value={formatNineDigits(profile.abaAccountNo)}
          />
        )}
        <DetailRow
          label={t('common.terms.totalRepayable')}
          value={formatUsd(quote.totalRepayableCents)}
          isTotal
        />
      </Column>
      <Text variant="small" color="muted">
        {t('calculator.confirmNote')}
      </Text>
    </ConfirmSheet>
  );
}
