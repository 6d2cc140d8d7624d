import type { Loan } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoanEntry } from '@/components/loan/entries-card';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import {
  createReversal,
  listLoanCorrections,
  type Correction,
  type CorrectionKind,
} from './correction';

const BUTTON_PROPS: Record<CorrectionKind, Pick<ButtonProps, 'icon' | 'variant'>> = {
  refund: { icon: 'currency-exchange', variant: 'primary' },
  waiver: { icon: 'money-off', variant: 'secondary' },
  undo: { icon: 'undo', variant: 'dangerTint' },
  reversal: { icon: 'undo', variant: 'secondary' },
};

interface SelectProps {
  onSelect: (correction: Correction) => void;
}

export function CorrectionsCard({ loan, onSelect }: SelectProps & { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const corrections = listLoanCorrections(loan);
  if (corrections.length === 0) return null;
  return (
    <Card title={t('corrections.cardTitle')}>
      <Text variant="small" color="muted">
        {t('corrections.cardHint')}
      </Text>
      <Row wrap>
        {corrections.map((correction) => (
          <Button
            key={correction.kind}
            {...BUTTON_PROPS[correction.kind]}
            fill
            label={t(`corrections.kinds.${correction.kind}.title`)}
            onPress={() => onSelect(correction)}
          />
        ))}
      </Row>
    </Card>
  );
}

export function ReverseButton({ entry, onSelect }: SelectProps & { entry: LoanEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  return (
    <Row justify="flex-end">
      <Button
        {...BUTTON_PROPS.reversal}
        label={t('corrections.reverse')}
        accessibilityLabel={t('corrections.reverseEntry', {
          kind: t(`loan.entryKinds.${'kind' in entry ? entry.kind : 'payment'}`),
          amount: formatAmount(entry.amount),
        })}
        onPress={() => onSelect(createReversal(entry))}
      />
    </Row>
  );
}
