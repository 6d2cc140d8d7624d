import { ticketMessageBody } from '@ponleu/contract';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useCreateTicket } from '@/hooks/use-tickets';
import { useSession } from '@/store/session';
import { clearSupportDraft, saveSupportDraft, useSupportDrafts } from '@/store/support-draft';

interface TicketForm {
  message: string;
  fieldError: string | undefined;
  requestError: Error | null;
  isPending: boolean;
  isSent: boolean;
  changeMessage: (message: string) => void;
  sendTicket: () => void;
}

/** The field's value is the persisted draft itself, so there is no second copy to synchronize. */
export function useTicketForm(): TicketForm {
  const { formatFieldError } = useFormat();
  const userId = useSession((state) => state.user?.id ?? '');
  const message = useSupportDrafts((drafts) => drafts[userId] ?? '');
  const command = useCreateTicket();
  const [status, setStatus] = useState<'editing' | 'submitted' | 'sent'>('editing');
  const { data: body, error } = ticketMessageBody.safeParse({ message });
  return {
    message,
    fieldError: status === 'submitted' ? formatFieldError(error?.issues[0]) : undefined,
    requestError: command.error,
    isPending: command.isPending,
    isSent: status === 'sent',
    changeMessage(nextMessage) {
      saveSupportDraft(userId, nextMessage);
      setStatus('editing');
    },
    sendTicket() {
      setStatus('submitted');
      if (!body) return;
      Keyboard.dismiss();
      command.sendRequest({ body }, () => {
        setStatus('sent');
        clearSupportDraft(userId);
      });
    },
  };
}
