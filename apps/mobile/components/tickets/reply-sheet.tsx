import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TICKET_MESSAGE_LENGTH, ticketMessageBody, type StaffTicket } from '@ponleu/contract';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/ui/choice';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { useReplyToTicket } from '@/hooks/use-tickets';
import { TicketAuthor } from './ticket-author';
import { TicketThread } from './ticket-thread';

interface ReplySheetProps {
  ticket: StaffTicket;
  draft: string;
  /** Receives the unsent text, which is empty after a reply was sent. */
  onClose: (draft: string) => void;
}

export function ReplySheet({ ticket, draft, onClose }: ReplySheetProps): ReactNode {
  const { t } = useTranslation();
  const command = useReplyToTicket();
  const [closesTicket, setClosesTicket] = useState(false);
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(ticketMessageBody),
    defaultValues: { message: draft },
  });
  const sendReply = handleSubmit(({ message }) =>
    command.sendRequest({ params: { id: ticket.id }, body: { message, closesTicket } }, () =>
      onClose(''),
    ),
  );
  return (
    <ConfirmSheet
      title={t('tickets.replyTitle')}
      confirmLabel={t(closesTicket ? 'tickets.sendAndClose' : 'tickets.send')}
      onConfirm={() => void sendReply()}
      onClose={() => onClose(getValues('message'))}
      command={command}
    >
      <TicketAuthor borrower={ticket.borrower} />
      <TicketThread ticket={ticket} />
      <FormTextField
        control={control}
        name="message"
        label={t('tickets.replyLabel')}
        hint={t('tickets.replyHint', { maxLength: MAX_TICKET_MESSAGE_LENGTH })}
        multiline
      />
      <Checkbox
        label={t('tickets.closeAfterReply')}
        isChecked={closesTicket}
        onChange={setClosesTicket}
      />
    </ConfirmSheet>
  );
}
