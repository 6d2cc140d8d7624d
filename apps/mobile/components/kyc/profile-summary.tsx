import { formatNineDigits, type Profile } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { WizardStep } from '@/lib/kyc/wizard-steps';

interface EditableProps {
  /** Absent while the profile is locked. */
  onEdit?: (step: WizardStep) => void;
}

function SummaryCard({
  step,
  onEdit,
  children,
}: EditableProps & { step: WizardStep; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const title = t(`kyc.${step}.title`);
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="section" role="heading">
          {title}
        </Text>
        {onEdit && (
          <IconButton
            icon="edit"
            label={t('kyc.review.edit', { section: title })}
            onPress={() => onEdit(step)}
          />
        )}
      </Row>
      {children}
    </Card>
  );
}

export function ProfileSummary({
  profile,
  onEdit,
}: EditableProps & { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  return (
    <>
      <SummaryCard step="identity" onEdit={onEdit}>
        <DetailRow label={t('common.profile.fullName')} value={profile.fullName} />
        <DetailRow
          label={t('common.profile.idNumber')}
          value={formatNineDigits(profile.idNumber)}
        />
        <DetailRow label={t('common.profile.idExpiry')} value={formatDate(profile.idExpiry)} />
        <DetailRow label={t('common.profile.dob')} value={formatDate(profile.dob)} />
      </SummaryCard>
      <SummaryCard step="income" onEdit={onEdit}>
        <DetailRow label={t('common.profile.employer')} value={profile.employer} />
        <DetailRow
          label={t('common.profile.monthlyIncomeUsd')}
          value={formatAmount(profile.monthlyIncomeUsd)}
        />
      </SummaryCard>
      <SummaryCard step="bank" onEdit={onEdit}>
        <DetailRow
          label={t('common.profile.abaAccountNo')}
          value={formatNineDigits(profile.abaAccountNo)}
        />
        <DetailRow label={t('common.profile.abaHolderName')} value={profile.abaHolderName} />
      </SummaryCard>
    </>
  );
}
