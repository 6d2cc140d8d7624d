import { MIN_AGE_YEARS, type EligibilityCriterion } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { IconBadge, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useBackButton } from '@/hooks/use-back-button';

const criterionIcons: Record<EligibilityCriterion, IconName> = {
  age: 'cake',
  hasNationalId: 'badge',
  hasIncome: 'work-outline',
  hasAbaAccount: 'account-balance',
  ownsPhone: 'sim-card',
};

interface IneligibleScreenProps {
  failedCriteria: EligibilityCriterion[];
  onBack: () => void;
}

export function IneligibleScreen({ failedCriteria, onBack }: IneligibleScreenProps): ReactNode {
  const { t } = useTranslation();
  useBackButton(onBack);
  return (
    <Screen title={t('kyc.ineligible.title')} onBack={onBack}>
      <Column role="alert">
        {failedCriteria.map((criterion) => (
          <Card key={criterion}>
            <Row gap="md">
              <IconBadge name={criterionIcons[criterion]} tone="warning" />
              <Text variant="strong">
                {t(`kyc.ineligible.reasons.${criterion}`, { age: MIN_AGE_YEARS })}
              </Text>
            </Row>
            <Text color="muted">
              {t(`kyc.ineligible.explanations.${criterion}`, { age: MIN_AGE_YEARS })}
            </Text>
          </Card>
        ))}
      </Column>
      <Text variant="small" color="muted" align="center">
        {t('kyc.ineligible.notSent')}
      </Text>
    </Screen>
  );
}
