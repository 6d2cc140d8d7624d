import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { Row } from './layout';
import { StepMarker, type StepState } from './step-marker';

function getStepState(index: number, currentIndex: number): StepState {
  if (index < currentIndex) return 'done';
  return index === currentIndex ? 'current' : 'coming';
}

export function Stepper({
  stepCount,
  currentIndex,
}: {
  stepCount: number;
  currentIndex: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('common.stepOf', { step: currentIndex + 1, total: stepCount })}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.connector, index <= currentIndex && styles.passed]} />}
          <StepMarker state={getStepState(index, currentIndex)} number={index + 1} />
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, height: 2, backgroundColor: colors.border },
  passed: { backgroundColor: colors.teal },
});
