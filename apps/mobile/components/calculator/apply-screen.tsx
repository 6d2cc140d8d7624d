import { MIN_AGE_YEARS } from '@ponleu/rules';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useApplyBlock, type ApplyBlock } from '@/hooks/use-apply-block';
import { useHome } from '@/hooks/use-home';
import { formatDollars } from '@/lib/application/format-dollars';
import { goBack } from '@/lib/navigation';
import { updateLoanDraft, useLoanDraft } from '@/store/loan-draft';
import { Calculator } from './calculator';
import { SubmitSheet } from './submit-sheet';

/** With unfinished details, the borrower may still use the calculator. */
function isScreenBlocked(block: ApplyBlock | null): boolean {
  return block?.reason === 'application_open' || block?.reason === 'loan_unsettled';
}

function BlockNotice({ block }: { block: ApplyBlock }): ReactNode {
  const { t } = useTranslation();
  const key = `calculator.blocks.${block.reason}` as const;
  const notice = {
    title: t(`${key}.title`, { age: MIN_AGE_YEARS }),
    message: t(`${key}.message`),
    action: { label: t(`${key}.action`), onPress: () => router.replace(block.href) },
  };
  if (isScreenBlocked(block)) return <EmptyState icon="hourglass-top" {...notice} />;
  return <Banner tone="warning" icon="error-outline" {...notice} />;
}

/** Reads the draft below the Screen, so that a slider step does not render the whole screen. */
function DraftCalculator({ creditLimitUsd }: { creditLimitUsd: number }): ReactNode {
  const choice = useLoanDraft(creditLimitUsd);
  return <Calculator choice={choice} maxUsd={creditLimitUsd} onChange={updateLoanDraft} />;
}

export function ApplyScreen(): ReactNode {
  const { t } = useTranslation();
  const home = useHome();
  const block = useApplyBlock(home.data);
  const [isConfirming, setIsConfirming] = useState(false);
  const header = { title: t('calculator.applyTitle'), onBack: goBack };

  if (!home.data || isScreenBlocked(block)) {
    return (
      <Screen {...header}>
        <QueryView query={home}>{() => block && <BlockNotice block={block} />}</QueryView>
      </Screen>
    );
  }

  const { creditLimitUsd } = home.data;
  return (
    <GestureHandlerRootView>
      <Screen
        {...header}
        subtitle={t('calculator.applySubtitle', { limit: formatDollars(creditLimitUsd) })}
        footer={
          <Button
            label={t('calculator.submit')}
            onPress={() => setIsConfirming(true)}
            disabled={block !== null}
            needsConnection
          />
        }
      >
        {block && <BlockNotice block={block} />}
        <DraftCalculator creditLimitUsd={creditLimitUsd} />
        {isConfirming && (
          <SubmitSheet creditLimitUsd={creditLimitUsd} onClose={() => setIsConfirming(false)} />
        )}
      </Screen>
    </GestureHandlerRootView>
  );
}
