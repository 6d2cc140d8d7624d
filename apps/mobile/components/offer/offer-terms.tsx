import { formatNineDigits, type Offer } from '@ponleu/contract';
import { CENTS_PER_USD, DAY_MS, parseCents, type Quote } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuoteRows } from '@/components/calculator/quote-rows';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useServerTime } from '@/hooks/use-server-time';
import { formatDollars } from '@/lib/application/format-dollars';

/** The server's own figures. The offer's prices may differ from those that this app version knows. */
function parseQuote(offer: Offer): Quote {
  return {
    principalCents: parseCents(offer.principal),
    termDays: offer.termDays,
    interestCents: parseCents(offer.interestTotal),
    serviceFeeCents: parseCents(offer.serviceFee),
    totalCostCents: parseCents(offer.totalCost),
    totalRepayableCents: parseCents(offer.totalRepayable),
    aprBps: parseCents(offer.aprPct),
    lateFeeCapCents: parseCents(offer.lateFeeRules.cap),
    installments: offer.installments.map(({ seq, dueDay, amountDue }) => ({
      seq,
      dueDay,
      amountDueCents: parseCents(amountDue),
    })),
  };
}

function ExpiryBanner({ expiresAt }: { expiresAt: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormat();
  const remainingMs = Date.parse(expiresAt) - useServerTime().now.getTime();
  if (remainingMs <= 0)
    return (
      <Banner title={t('application.expiredTitle')} message={t('application.closedMessage')} />
    );
  return (
    <Banner
      tone={remainingMs < DAY_MS ? 'warning' : 'info'}
      icon="schedule"
      title={t('offer.timeLeft', { duration: formatDuration(remainingMs) })}
      message={t('offer.expiry', { time: formatDateTime(expiresAt) })}
    />
  );
}

function LateFeeCard({ rules }: { rules: Offer['lateFeeRules'] }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { graceDays, firstFee, dailyFee, cap } = rules;
  return (
    <Card title={t('offer.late.title')}>
      <DetailRow label={t('offer.late.grace', { day: graceDays })} value={t('offer.late.noFee')} />
      <DetailRow
        label={t('offer.late.first', { day: graceDays + 1 })}
        value={formatAmount(firstFee)}
      />
      <DetailRow label={t('offer.late.daily')} value={formatAmount(dailyFee)} />
      <DetailRow label={t('offer.late.cap')} value={formatAmount(cap)} isTotal />
      <Text variant="small" color="muted">
        {t('offer.late.note')}
      </Text>
    </Card>
  );
}

export function OfferTerms({
  offer,
  requestedUsd,
}: {
  offer: Offer;
  requestedUsd: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const quote = parseQuote(offer);
  return (
    <>
      <ExpiryBanner expiresAt={offer.expiresAt} />
      <HeroCard label={t('offer.youReceive')} amount={formatAmount(offer.principal)}>
        {quote.principalCents < requestedUsd * CENTS_PER_USD && (
          <DetailRow
            label={t('application.requested')}
            value={formatDollars(requestedUsd)}
            isOnDark
          />
        )}
        <DetailRow
          label={t('common.terms.term')}
          value={t('calculator.termOption', { months: offer.termMonths, days: offer.termDays })}
          isOnDark
        />
        <DetailRow
          label={t('offer.youRepay')}
          value={formatAmount(offer.totalRepayable)}
          isOnDark
        />
      </HeroCard>
      <Card title={t('calculator.costTitle')}>
        <QuoteRows quote={quote} />
        <Text variant="small" color="muted">
          {t('calculator.scheduleNote')}
        </Text>
      </Card>
      <LateFeeCard rules={offer.lateFeeRules} />
      <Card title={t('offer.accountTitle')}>
        <DetailRow
          label={t('common.profile.abaAccountNo')}
          value={formatNineDigits(offer.abaAccountNo)}
        />
        <DetailRow label={t('common.profile.abaHolderName')} value={offer.abaHolderName} />
        <Text variant="small" color="muted">
          {t('offer.accountNote')}
        </Text>
      </Card>
    </>
  );
}
