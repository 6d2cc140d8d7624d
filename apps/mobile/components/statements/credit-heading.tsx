import type { ReactNode } from 'react';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

interface CreditHeadingProps {
  title: string;
  credit: { amount: string; currency: string };
  /** Shown in one line below the title. Nulls are left out. */
  facts: (string | null)[];
}

export function CreditHeading({ title, credit, facts }: CreditHeadingProps): ReactNode {
  const { formatAmount } = useFormat();
  const { amount, currency } = credit;
  const dollars = formatAmount(amount);
  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="strong">{title}</Text>
        <Text variant="section">
          {currency === 'USD' ? dollars : dollars.replace('$', `${currency} `)}
        </Text>
      </Row>
      <Text variant="small" color="muted" selectable>
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </>
  );
}
