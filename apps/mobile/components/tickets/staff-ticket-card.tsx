import type { StaffTicket } from '@ponleu/contract';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Divider, Row } from '@/components/ui/layout';
import { TicketAuthor } from './ticket-author';
import { TicketThread } from './ticket-thread';

interface StaffTicketCardProps {
  ticket: StaffTicket;
  onReply: (ticket: StaffTicket) => void;
  onCloseTicket: (ticket: StaffTicket) => void;
}

export const StaffTicketCard = memo(function StaffTicketCard({
  ticket,
  onReply,
  onCloseTicket,
}: StaffTicketCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Column fill>
          <TicketAuthor borrower={ticket.borrower} />
        </Column>
        <IconButton
          icon="person-search"
          label={t('tickets.openBorrower')}
          onPress={() => router.navigate(`/staff/borrowers/${ticket.userId}`)}
        />
      </Row>
      <Divider />
      <TicketThread ticket={ticket} />
      {ticket.status === 'open' && (
        <Row wrap align="stretch">
          {!ticket.borrower.isDeleted && (
            <Button fill icon="reply" label={t('tickets.reply')} onPress={() => onReply(ticket)} />
          )}
          <Button
            fill
            variant="secondary"
            label={t('tickets.closeTicket')}
            onPress={() => onCloseTicket(ticket)}
          />
        </Row>
      )}
    </Card>
  );
});
