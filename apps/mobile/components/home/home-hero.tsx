import type { Home } from '@ponleu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoanHero } from '@/components/loan/loan-hero';
import { Button } from '@/components/ui/button';
import { DetailRow } from '@/components/ui/detail-row';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';

export function HomeHero({ home: { loan, creditLimitUsd } }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const creditLimit = `$${creditLimitUsd}`;
  if (!loan) {
    return (
      <HeroCard label={t('common.terms.creditLimit')} amount={creditLimit}>
        <Text color="onDarkMuted">{t('home.nothingOwed')}</Text>
      </HeroCard>
    );
  }
  return (
    <LoanHero loan={loan}>
      <DetailRow isOnDark label={t('common.terms.creditLimit')} value={creditLimit} />
      {loan.nextDueDate !== null && (
        <Button variant="gold" label={t('loan.pay')} onPress={() => router.navigate('/repay')} />
      )}
    </LoanHero>
  );
}
