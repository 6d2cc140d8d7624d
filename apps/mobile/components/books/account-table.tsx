import type { AccountLine } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Text, type TextProps } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';

const AMOUNT_COLUMN_WIDTHS = { narrow: 68, wide: 130 };

type Amounts = Pick<AccountLine, 'debit' | 'credit'>;

interface TableRowProps extends ViewProps, Pick<TextProps, 'variant' | 'color'> {
  cells: [account: string, debit: string, credit: string];
}

function TableRow({ cells, variant = 'small', color, ...props }: TableRowProps): ReactNode {
  const [account, ...amounts] = cells;
  const { fontScale } = useWindowDimensions();
  const minWidth = AMOUNT_COLUMN_WIDTHS[useIsWide() ? 'wide' : 'narrow'] * Math.min(fontScale, 1.5);
  return (
    <Row wrap justify="flex-end" {...props}>
      <Text variant={variant} color={color} style={styles.account}>
        {account}
      </Text>
      <Row wrap justify="flex-end" style={styles.amounts}>
        {amounts.map((amount, index) => (
          <Text key={index} variant={variant} color={color} align="right" style={{ minWidth }}>
            {amount}
          </Text>
        ))}
      </Row>
    </Row>
  );
}

function AmountsRow({
  account,
  debit,
  credit,
  isTotal,
}: Amounts & { account: string; isTotal?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const formatCell = (amount: string): string =>
    amount === '0.00' && !isTotal ? '–' : formatAmount(amount);
  return (
    <TableRow
      accessible
      role="group"
      aria-label={t('books.lineLabel', {
        account,
        debit: formatAmount(debit),
        credit: formatAmount(credit),
      })}
      variant={isTotal ? 'label' : 'small'}
      cells={[account, formatCell(debit), formatCell(credit)]}
    />
  );
}

export function AccountTable({
  lines,
  total,
}: {
  lines: AccountLine[];
  total?: Amounts;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={total ? 'sm' : 'xs'}>
      <TableRow
        aria-hidden
        variant="caption"
        color="muted"
        cells={[t('books.account'), t('books.debit'), t('books.credit')]}
      />
      <Divider />
      {lines.map((line) => (
        <AmountsRow key={line.account} {...line} account={t(`books.accounts.${line.account}`)} />
      ))}
      {total && (
        <>
          <Divider />
          <AmountsRow isTotal {...total} account={t('books.total')} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  account: { flexGrow: 1, flexBasis: 64 },
  amounts: { maxWidth: '100%' },
});
