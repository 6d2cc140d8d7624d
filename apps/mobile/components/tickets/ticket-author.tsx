import { formatPhone, type StaffTicket } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

export function TicketAuthor({ borrower }: Pick<StaffTicket, 'borrower'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      <Text variant="section">{borrower.fullName ?? t('tickets.noName')}</Text>
      <Text variant="small" color="muted">
        {borrower.isDeleted ? t('tickets.accountDeleted') : formatPhone(borrower.phone)}
      </Text>
    </Column>
  );
}
