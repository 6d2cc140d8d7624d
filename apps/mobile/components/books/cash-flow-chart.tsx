import type { WeeklyCashFlow } from '@ponleu/contract';
import { parseCents, type Cents } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

const SERIES = [
  { name: 'moneyOut', icon: 'north-east', color: colors.navy },
  { name: 'moneyIn', icon: 'south-west', color: colors.teal },
] as const;

const ICON_SIZE = 14;
/** The rest of the row holds the icon and the amount. */
const MAX_BAR_WIDTH_PCT = 60;

interface WeekBarsProps {
  week: WeeklyCashFlow;
  title: string;
  maxCents: Cents;
}

function WeekBars({ week, title, maxCents }: WeekBarsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const amounts = { moneyOut: formatAmount(week.moneyOut), moneyIn: formatAmount(week.moneyIn) };
  return (
    <Column
      gap="none"
      accessible
      role="img"
      aria-label={t('books.portfolio.weekLabel', { week: title, ...amounts })}
    >
      <Text variant="caption" color="muted">
        {title}
      </Text>
      {SERIES.map(({ name, icon, color }) => {
        const widthPct = (MAX_BAR_WIDTH_PCT * parseCents(week[name])) / maxCents;
        return (
          <Row key={name} wrap gap="xs">
            <Icon name={icon} size={ICON_SIZE} color={color} />
            <View style={[styles.bar, { width: `${widthPct}%`, backgroundColor: color }]} />
            <Text variant="badge">{amounts[name]}</Text>
          </Row>
        );
      })}
    </Column>
  );
}

/** The bars are horizontal, so that every date and amount stays legible on a narrow phone. */
export function CashFlowChart({ weeks }: { weeks: WeeklyCashFlow[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const maxCents = Math.max(
    1,
    ...weeks.flatMap((week) => SERIES.map(({ name }) => parseCents(week[name]))),
  );
  return (
    <Card title={t('books.portfolio.cashFlow')}>
      <Row wrap>
        {SERIES.map(({ name, icon, color }) => (
          <Row key={name} gap="xs" style={styles.legendItem}>
            <Icon name={icon} size={ICON_SIZE} color={color} />
            <Text variant="small" color="muted">
              {t(`books.portfolio.${name}`)}
            </Text>
          </Row>
        ))}
      </Row>
      <Divider />
      {[...weeks].reverse().map((week, index) => (
        <WeekBars
          key={week.weekStart}
          week={week}
          maxCents={maxCents}
          title={
            index === 0
              ? t('books.portfolio.thisWeek')
              : t('books.portfolio.weekOf', { date: formatDate(week.weekStart) })
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  legendItem: { maxWidth: '100%' },
  bar: {
    minWidth: 2,
    height: 12,
    borderTopRightRadius: spacing.xs,
    borderBottomRightRadius: spacing.xs,
  },
});
