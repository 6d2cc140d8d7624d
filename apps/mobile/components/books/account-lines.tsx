import type { AccountLine } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/detail-row';
import { Column, Divider } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { WrappingColumns } from '@/components/ui/wrapping-columns';
import { useFormat } from '@/hooks/use-format';

const MIN_SIDE_WIDTH = 280;

type Side = 'debit' | 'credit';

interface AccountLinesProps {
  lines: AccountLine[];
  totals?: Record<Side, string>;
}

function SideLines({ side, lines, totals }: AccountLinesProps & { side: Side }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  return (
    <Column gap="xs">
      <Divider />
      {totals ? (
        <DetailRow isTotal label={t(`books.${side}`)} value={formatAmount(totals[side])} />
      ) : (
        <Text variant="label" color="navy">
          {t(`books.${side}`)}
        </Text>
      )}
      {lines
        .filter((line) => line[side] !== '0.00')
        .map((line) => (
          <DetailRow
            key={line.account}
            label={t(`books.accounts.${line.account}`)}
            value={formatAmount(line[side])}
          />
        ))}
    </Column>
  );
}

/** Debits beside credits, or above them on a phone. An account with no amount is left out. */
export function AccountLines(props: AccountLinesProps): ReactNode {
  return (
    <WrappingColumns
      minColumnWidth={MIN_SIDE_WIDTH}
      left={<SideLines {...props} side="debit" />}
      right={<SideLines {...props} side="credit" />}
    />
  );
}
