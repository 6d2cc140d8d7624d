import { createTerms, type TermMonths } from '@ponleu/rules';
import { memo, useCallback, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { formatDollars } from '@/lib/application/format-dollars';
import type { LoanChoice } from '@/store/loan-draft';
import { AmountSlider } from './amount-slider';
import { CostBreakdown } from './cost-breakdown';
import { TermField } from './term-field';

interface CalculatorProps {
  choice: LoanChoice;
  maxUsd: number;
  /** Must keep its identity between renders. */
  onChange: (changes: Partial<LoanChoice>) => void;
}

const CostCard = memo(function CostCard({ amountUsd, termMonths }: LoanChoice): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('calculator.costTitle')}>
      <CostBreakdown terms={createTerms(amountUsd, termMonths)} />
      <Text variant="small" color="muted">
        {t('calculator.scheduleNote')}
      </Text>
    </Card>
  );
});

/** Its screen needs a GestureHandlerRootView. One at the app's root would load Reanimated at start. */
export function Calculator({ choice, maxUsd, onChange }: CalculatorProps): ReactNode {
  const { t } = useTranslation();
  const changeAmount = useCallback((amountUsd: number) => onChange({ amountUsd }), [onChange]);
  const changeTerm = useCallback((termMonths: TermMonths) => onChange({ termMonths }), [onChange]);
  // The cost rows render in an interruptible task of their own, which keeps a drag responsive.
  const deferredAmountUsd = useDeferredValue(choice.amountUsd);
  return (
    <>
      <HeroCard label={t('calculator.amount')} amount={formatDollars(choice.amountUsd)}>
        <AmountSlider amountUsd={choice.amountUsd} maxUsd={maxUsd} onChange={changeAmount} />
      </HeroCard>
      <TermField termMonths={choice.termMonths} onChange={changeTerm} />
      <CostCard amountUsd={deferredAmountUsd} termMonths={choice.termMonths} />
    </>
  );
}
