import type { StaffTicket } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useCloseTicket } from '@/hooks/use-tickets';
import { TicketAuthor } from './ticket-author';
import { TicketThread } from './ticket-thread';

interface CloseTicketSheetProps {
  ticket: StaffTicket;
  onClose: () => void;
}

export function CloseTicketSheet({ ticket, onClose }: CloseTicketSheetProps): ReactNode {
  const { t } = useTranslation();
  const command = useCloseTicket();
  const hasReply = ticket.replies.length > 0;
  return (
    <ConfirmSheet
      title={t('tickets.closeTitle')}
      confirmLabel={t('tickets.closeTicket')}
      onConfirm={() => command.sendRequest({ params: { id: ticket.id } }, onClose)}
      onClose={onClose}
      command={command}
    >
      <Banner
        tone={hasReply ? 'info' : 'warning'}
        icon="info-outline"
        message={t(hasReply ? 'tickets.closeNotice' : 'tickets.closeWithoutReplyNotice')}
      />
      <TicketAuthor borrower={ticket.borrower} />
      <TicketThread ticket={ticket} />
    </ConfirmSheet>
  );
}
