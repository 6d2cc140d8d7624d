import { monthlyIncomeField, type LinkedAccount, type Review } from '@ponleu/contract';
import { isUndecided } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BorrowerCard, type MatchKind } from '@/components/search/borrower-card';
import { Banner } from '@/components/ui/banner';
import { Column, Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useSession } from '@/store/session';
import { DeadlinePill } from './deadline-pill';
import { DecisionBanner } from './decision-banner';

function listMatchKinds({ hasSameIdNumber, hasSameAbaAccount }: LinkedAccount): MatchKind[] {
  if (!hasSameIdNumber) return ['aba_account'];
  return hasSameAbaAccount ? ['id_number', 'aba_account'] : ['id_number'];
}

function StatusRow({ review: { application, earlierLoans } }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const lateCount = earlierLoans.filter(({ wasEverLate }) => wasEverLate).length;
  return (
    <Row wrap>
      {isUndecided(application.status) && <DeadlinePill application={application} />}
      {earlierLoans.length === 0 ? (
        <StatusPill label={t('review.firstLoan')} tone="neutral" />
      ) : (
        <StatusPill
          label={t('review.loanRecord', { count: earlierLoans.length, lateCount })}
          tone={lateCount > 0 ? 'warning' : 'success'}
        />
      )}
      <Text variant="small" color="muted">
        {t('search.submittedAt', { time: formatDateTime(application.submittedAt) })}
      </Text>
    </Row>
  );
}

/** What an officer must know before looking at the photos. */
export function ReviewAlerts({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const { application, borrower, previous, linkedAccounts } = review;
  const isOwn = useSession((state) => state.user?.id === application.reviewerId);
  return (
    <>
      <StatusRow review={review} />
      {!isUndecided(application.status) && <DecisionBanner application={application} />}
      {isUndecided(application.status) && !isOwn && (
        <Banner
          tone="warning"
          icon="visibility"
          title={t('review.openedBy', { officer: application.reviewerName })}
          message={t('review.openedByMessage')}
        />
      )}
      {borrower.isDeleted && <Banner tone="neutral" message={t('search.deletedMessage')} />}
      {!monthlyIncomeField.safeParse(review.details.monthlyIncomeUsd).success && (
        <Banner tone="warning" icon="warning-amber" message={t('review.incomeInRiel')} />
      )}
      {previous && previous.changes.length > 0 && (
        <Banner
          icon="difference"
          title={t('review.changed')}
          message={previous.changes.map(({ field }) => t(`common.profile.${field}`)).join(' · ')}
        />
      )}
      {linkedAccounts.length > 0 && (
        <Column gap="sm">
          <Banner
            tone="warning"
            icon="warning-amber"
            title={t('review.linkedAccounts')}
            message={t('review.linkedMessage')}
          />
          {linkedAccounts.map((account) => (
            <BorrowerCard
              key={account.id}
              borrower={account}
              matchKinds={listMatchKinds(account)}
            />
          ))}
        </Column>
      )}
    </>
  );
}
