import type { DocumentSlot } from '@ponleu/rules';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';

export function useSlotLabel(): (slot: DocumentSlot) => string {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  return ({ kind, monthCovered }) =>
    t(`common.documents.${kind}`, { month: monthCovered && formatMonth(monthCovered) });
}
