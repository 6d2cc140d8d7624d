import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Column, Row } from './layout';
import { StepMarker, type StepState } from './step-marker';
import { Text } from './text';

export interface TimelineStep {
  title: string;
  detail?: string;
  state: StepState;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="list">
      {steps.map(({ title, detail, state }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={title} role="listitem" gap="md" align="stretch">
            <Column
              gap="none"
              align="center"
              accessible
              role="img"
              aria-label={t(`common.stepStates.${state}`)}
            >
              <StepMarker state={state} number={index + 1} />
              {!isLast && <View style={[styles.connector, state === 'done' && styles.passed]} />}
            </Column>
            <Column fill gap="none" style={!isLast && styles.texts}>
              <Text variant="strong" color={state === 'coming' ? 'muted' : 'default'}>
                {title}
              </Text>
              {detail !== undefined && (
                <Text variant="small" color="muted">
                  {detail}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
  passed: { backgroundColor: colors.teal },
  texts: { paddingBottom: spacing.lg },
});
