import { FIRST_LIMIT_USD, LIMIT_STEP_USD, MAX_LOAN_USD } from '@ponleu/rules';
import { router } from 'expo-router';
import { useReducer, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { formatDollars } from '@/lib/application/format-dollars';
import { goBack } from '@/lib/navigation';
import { DEFAULT_LOAN_CHOICE, type LoanChoice } from '@/store/loan-draft';
import { Calculator } from './calculator';

function mergeChoice(choice: LoanChoice, changes: Partial<LoanChoice>): LoanChoice {
  return { ...choice, ...changes };
}

/** Holds the choice below the Screen, so that a slider step does not render the whole screen. */
function EstimateCalculator(): ReactNode {
  const [choice, updateChoice] = useReducer(mergeChoice, DEFAULT_LOAN_CHOICE);
  return <Calculator choice={choice} maxUsd={MAX_LOAN_USD} onChange={updateChoice} />;
}

export function EstimateScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <GestureHandlerRootView>
      <Screen
        title={t('calculator.estimateTitle')}
        subtitle={t('calculator.firstLimit', { firstLimit: formatDollars(FIRST_LIMIT_USD) })}
        onBack={goBack}
        footer={
          <Button label={t('calculator.signIn')} onPress={() => router.navigate('/sign-in')} />
        }
      >
        <EstimateCalculator />
        <Banner
          message={t('calculator.limitGrowth', {
            firstLimit: formatDollars(FIRST_LIMIT_USD),
            step: formatDollars(LIMIT_STEP_USD),
            max: formatDollars(MAX_LOAN_USD),
          })}
        />
      </Screen>
    </GestureHandlerRootView>
  );
}
