import { DECLINE_REASONS, type DeclineReason } from '@ponleu/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioGroup } from '@/components/ui/choice';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDeclineApplication } from '@/hooks/use-review';
import type { DecisionSheetProps } from './decision-sheet-props';

export function DeclineSheet({ review, onDone, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const command = useDeclineApplication();
  const [reason, setReason] = useState<DeclineReason>();
  const { id, fullName: name } = review.application;
  return (
    <ConfirmSheet
      title={t('review.declineTitle', { name })}
      confirmLabel={t('review.confirmDecline')}
      onConfirm={() =>
        command.sendRequest({ params: { id }, body: { reason } }, () =>
          onDone(t('review.declined', { name })),
        )
      }
      onClose={onClose}
      command={command}
      disabled={reason === undefined}
      isDestructive
    >
      <RadioGroup
        label={t('common.terms.reason')}
        hint={t('review.declineHint')}
        options={DECLINE_REASONS.map((value) => ({
          value,
          label: t(`common.declineReasons.${value}`),
        }))}
        value={reason}
        onChange={setReason}
      />
    </ConfirmSheet>
  );
}
