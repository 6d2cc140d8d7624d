import type { Portfolio } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { colors, tones } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

function ShareMeter({
  label,
  sharePct,
  color,
}: {
  label: string;
  sharePct: string;
  color: string;
}): ReactNode {
  return (
    <>
      <DetailRow isTotal label={label} value={`${sharePct}%`} />
      <ProgressBar percent={Number(sharePct)} color={color} />
    </>
  );
}

export function RiskCard({ atRisk }: Pick<Portfolio, 'atRisk'>): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  return (
    <Card title={t('books.portfolio.atRisk')}>
      <Text variant="small" color="muted">
        {t('books.portfolio.atRiskHint')}
      </Text>
      {atRisk.map(({ overDays, sharePct, principal, loanCount }) => (
        <Column key={overDays} gap="xs">
          <ShareMeter
            label={t('books.portfolio.overDays', { days: t('common.days', { count: overDays }) })}
            sharePct={sharePct ?? '0.00'}
            color={tones.danger.text}
          />
          <Text variant="small" color="muted">
            {t('books.portfolio.riskLoans', { amount: formatAmount(principal), count: loanCount })}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

export function DueThisWeekCard({ dueThisWeek }: Pick<Portfolio, 'dueThisWeek'>): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const { from, to, amount, installmentCount } = dueThisWeek;
  return (
    <Card title={t('books.portfolio.dueThisWeek')}>
      <Text variant="small" color="muted">
        {t('books.portfolio.dateRange', { from: formatDate(from), to: formatDate(to) })}
      </Text>
      <DetailRow
        isTotal
        label={t('books.portfolio.installments', { count: installmentCount })}
        value={formatAmount(amount)}
      />
    </Card>
  );
}

export function DecisionsCard({ decisions }: Pick<Portfolio, 'decisions'>): ReactNode {
  const { t } = useTranslation();
  const { windowDays, count: totalCount, inTimeCount, inTimePct } = decisions;
  return (
    <Card title={t('books.portfolio.decisionsInTime')}>
      <Text variant="small" color="muted">
        {t('books.portfolio.decisionsHint', { days: t('common.days', { count: windowDays }) })}
      </Text>
      {inTimePct === null ? (
        <Text>{t('books.portfolio.noDecisions')}</Text>
      ) : (
        <ShareMeter
          label={t('books.portfolio.decisionCount', { inTimeCount, totalCount })}
          sharePct={inTimePct}
          color={colors.teal}
        />
      )}
    </Card>
  );
}
