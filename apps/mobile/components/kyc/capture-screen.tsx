import { documentSlotFields } from '@ponleu/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useKycDraft } from '@/hooks/use-kyc-draft';
import { RetakeCapture } from './retake-capture';
import { WizardCapture } from './wizard-capture';

export function CaptureScreen(): ReactNode {
  const { kind, month, from } = useLocalSearchParams();
  const { draft } = useKycDraft();
  const { data: slot } = documentSlotFields.safeParse({ kind, monthCovered: month });
  if (!slot) return <Redirect href="/kyc?step=photos" />;
  if (!draft.isHydrated) return null;
  return from === 'wizard' ? <WizardCapture slot={slot} /> : <RetakeCapture slot={slot} />;
}
