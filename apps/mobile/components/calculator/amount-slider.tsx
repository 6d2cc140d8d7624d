import { MIN_LOAN_USD } from '@ponleu/rules';
import { selectionAsync } from 'expo-haptics';
import { useCallback, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { formatDollars } from '@/lib/application/format-dollars';
import { SliderTrack } from './slider-track';

const STEP_USD = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEP_DELTAS_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};

interface AmountSliderProps {
  amountUsd: number;
  maxUsd: number;
  /** Must keep its identity between renders. */
  onChange: (amountUsd: number) => void;
}

/** For a dark background. Takes a drag, a tap, its two buttons, arrow keys and a screen reader. */
export function AmountSlider({ amountUsd, maxUsd, onChange }: AmountSliderProps): ReactNode {
  const { t } = useTranslation();
  const stepIndex = (amountUsd - MIN_LOAN_USD) / STEP_USD;
  const stepCount = Math.floor((maxUsd - MIN_LOAN_USD) / STEP_USD);

  const selectStep = useCallback(
    (index: number): void => {
      void selectionAsync();
      onChange(MIN_LOAN_USD + index * STEP_USD);
    },
    [onChange],
  );

  function moveBySteps(stepDelta: number): void {
    const index = Math.min(Math.max(stepIndex + stepDelta, 0), stepCount);
    if (index !== stepIndex) selectStep(index);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    moveBySteps(nativeEvent.actionName === 'increment' ? 1 : -1);
  }

  // React Native's types omit onKeyDown, which react-native-web passes to the DOM.
  const keyboardProps = {
    onKeyDown(event: KeyboardEvent): void {
      const stepDelta = STEP_DELTAS_BY_KEY[event.key];
      if (stepDelta === undefined) return;
      event.preventDefault();
      moveBySteps(stepDelta);
    },
  };

  return (
    <Column gap="xs">
      <View
        accessible
        tabIndex={0}
        // role="slider" would not give the view iOS's adjustable trait.
        accessibilityRole="adjustable"
        aria-label={t('calculator.amount')}
        aria-valuemin={MIN_LOAN_USD}
        aria-valuemax={maxUsd}
        aria-valuenow={amountUsd}
        aria-valuetext={formatDollars(amountUsd)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        {...keyboardProps}
      >
        <SliderTrack stepIndex={stepIndex} stepCount={stepCount} onStepChange={selectStep} />
      </View>
      <Row justify="space-between">
        <IconButton
          icon="remove"
          label={t('calculator.decrease', { step: formatDollars(STEP_USD) })}
          onPress={() => moveBySteps(-1)}
          disabled={stepIndex === 0}
          isOnDark
        />
        <Text variant="small" color="onDarkMuted" align="center">
          {t('calculator.range', { min: formatDollars(MIN_LOAN_USD), max: formatDollars(maxUsd) })}
        </Text>
        <IconButton
          icon="add"
          label={t('calculator.increase', { step: formatDollars(STEP_USD) })}
          onPress={() => moveBySteps(1)}
          disabled={stepIndex === stepCount}
          isOnDark
        />
      </Row>
    </Column>
  );
}
