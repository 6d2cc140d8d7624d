import { TICKET_STATUSES, type StaffTicket, type TicketStatus } from '@ponleu/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/ui/paged-list';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { useBackToMore } from '@/hooks/use-back-to-more';
import { useTickets } from '@/hooks/use-tickets';
import { CloseTicketSheet } from './close-ticket-sheet';
import { ReplySheet } from './reply-sheet';
import { StaffTicketCard } from './staff-ticket-card';

export function TicketsScreen(): ReactNode {
  const { t } = useTranslation();
  const onBack = useBackToMore();
  const [status, setStatus] = useState<TicketStatus>('open');
  const tickets = useTickets(status);
  // The sheets are outside the list, so a refresh that removes a row does not discard typed text.
  const [ticketToAnswer, setTicketToAnswer] = useState<StaffTicket | null>(null);
  const [ticketToClose, setTicketToClose] = useState<StaffTicket | null>(null);
  const [draftsByTicketId, setDraftsByTicketId] = useState<Record<string, string>>({});
  const getLatestTicket = (ticket: StaffTicket): StaffTicket =>
    tickets.data?.find(({ id }) => id === ticket.id) ?? ticket;
  return (
    <>
      <ListScreen
        header={{ title: t('tickets.title'), subtitle: t(`tickets.${status}.subtitle`), onBack }}
        query={tickets}
        getKey={(ticket) => ticket.id}
        renderItem={(ticket) => (
          <StaffTicketCard
            ticket={ticket}
            onReply={setTicketToAnswer}
            onCloseTicket={setTicketToClose}
          />
        )}
        empty={{
          icon: 'support-agent',
          title: t(`tickets.${status}.emptyTitle`),
          message: t(`tickets.${status}.emptyMessage`),
        }}
      >
        <SegmentedTabs
          options={TICKET_STATUSES.map((value) => ({ value, label: t(`tickets.${value}.tab`) }))}
          value={status}
          onChange={setStatus}
        />
      </ListScreen>
      {ticketToAnswer && (
        <ReplySheet
          ticket={getLatestTicket(ticketToAnswer)}
          draft={draftsByTicketId[ticketToAnswer.id] ?? ''}
          onClose={(draft) => {
            setDraftsByTicketId({ ...draftsByTicketId, [ticketToAnswer.id]: draft });
            setTicketToAnswer(null);
          }}
        />
      )}
      {ticketToClose && (
        <CloseTicketSheet
          ticket={getLatestTicket(ticketToClose)}
          onClose={() => setTicketToClose(null)}
        />
      )}
    </>
  );
}
