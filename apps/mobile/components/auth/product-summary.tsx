import {
  calculateQuote,
  createTerms,
  CURRENT_PRICING,
  FIRST_LIMIT_USD,
  formatDecimal,
  MAX_LOAN_USD,
  TERM_MONTHS,
} from '@ponleu/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

const MAX_APR_BPS = Math.max(
  ...TERM_MONTHS.map((termMonths) => calculateQuote(createTerms(MAX_LOAN_USD, termMonths)).aprBps),
);

const TEXT_VALUES = {
  firstLimit: FIRST_LIMIT_USD,
  interestPct: Number(formatDecimal(CURRENT_PRICING.monthlyInterestBps)),
  feePct: Number(formatDecimal(CURRENT_PRICING.serviceFeeBps)),
  maxAprPct: formatDecimal(MAX_APR_BPS),
};

const FACTS = [
  { key: 'collateral', icon: 'smartphone' },
  { key: 'decision', icon: 'schedule' },
  { key: 'price', icon: 'sell' },
] as const satisfies { key: string; icon: IconName }[];

export function ProductSummary(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Column>
        {FACTS.map(({ key, icon }) => (
          <Row key={key} gap="md" align="flex-start">
            <Icon name={icon} />
            <Column fill gap="none">
              <Text variant="strong">{t(`auth.welcome.${key}.title`, TEXT_VALUES)}</Text>
              <Text variant="small" color="muted">
                {t(`auth.welcome.${key}.text`, TEXT_VALUES)}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
