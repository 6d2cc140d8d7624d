import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '@/constants/theme';
import { Icon } from './icon';
import { Text } from './text';

export type StepState = 'done' | 'current' | 'coming' | 'stopped';

/** The numbered disc of a Stepper or a Timeline. */
export function StepMarker({ state, number }: { state: StepState; number: number }): ReactNode {
  return (
    <View style={[styles.marker, styles[state]]}>
      {state === 'done' || state === 'stopped' ? (
        <Icon name={state === 'done' ? 'check' : 'close'} size={16} color={colors.onDark} />
      ) : (
        <Text variant="badge" color={state === 'current' ? 'onDark' : 'muted'}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  done: { backgroundColor: tones.success.text },
  current: { backgroundColor: colors.navy, borderWidth: 2, borderColor: colors.gold },
  coming: { backgroundColor: colors.border },
  stopped: { backgroundColor: colors.textMuted },
});
