import { MAX_TICKET_MESSAGE_LENGTH, type Ticket } from '@ponleu/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketThread } from '@/components/tickets/ticket-thread';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListScreen } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useTicketForm } from '@/hooks/use-ticket-form';
import { useOwnTickets } from '@/hooks/use-tickets';
import { goBack } from '@/lib/navigation';
import { PrivacySummary } from './privacy-summary';

const TicketCard = memo(function TicketCard({ ticket }: { ticket: Ticket }): ReactNode {
  return (
    <Card>
      <TicketThread ticket={ticket} />
    </Card>
  );
});

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  const tickets = useOwnTickets();
  const form = useTicketForm();
  return (
    <ListScreen
      header={{ title: t('support.title'), subtitle: t('support.subtitle'), onBack: goBack }}
      query={tickets}
      getKey={(ticket) => ticket.id}
      renderItem={(ticket) => <TicketCard ticket={ticket} />}
      empty={{
        icon: 'support-agent',
        title: t('support.emptyTitle'),
        message: t('support.emptyMessage'),
      }}
      footer={
        <>
          <ErrorBanner error={form.requestError} />
          <Button
            icon="send"
            label={t('support.send')}
            onPress={form.sendTicket}
            disabled={form.message === ''}
            isPending={form.isPending}
            needsConnection
          />
        </>
      }
    >
      {form.isSent && (
        <Banner tone="success" title={t('support.sentTitle')} message={t('support.sentMessage')} />
      )}
      <Card>
        <TextField
          label={t('support.messageLabel')}
          hint={t('support.messageHint', { maxLength: MAX_TICKET_MESSAGE_LENGTH })}
          value={form.message}
          onChangeText={form.changeMessage}
          error={form.fieldError}
          readOnly={form.isPending}
          multiline
        />
      </Card>
      <PrivacySummary />
      <Text variant="section" role="heading">
        {t('support.ticketsTitle')}
      </Text>
    </ListScreen>
  );
}
