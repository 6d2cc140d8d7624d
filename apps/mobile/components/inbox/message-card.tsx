import type { Message, MessageKind, MessageSummary } from '@ponleu/contract';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { tones, type Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useMarkMessageRead } from '@/hooks/use-messages';

interface KindProperties {
  subject: 'application' | 'loan' | 'support';
  icon: IconName;
  tone: Tone;
}

const propertiesByKind: Record<MessageKind, KindProperties> = {
  application_approved: { subject: 'application', icon: 'task-alt', tone: 'success' },
  application_declined: { subject: 'application', icon: 'info-outline', tone: 'neutral' },
  retake_requested: { subject: 'application', icon: 'photo-camera', tone: 'warning' },
  loan_disbursed: { subject: 'loan', icon: 'account-balance', tone: 'success' },
  disbursement_undone: { subject: 'loan', icon: 'undo', tone: 'warning' },
  loan_cancelled: { subject: 'loan', icon: 'info-outline', tone: 'neutral' },
  payment_received: { subject: 'loan', icon: 'receipt-long', tone: 'success' },
  entry_reversed: { subject: 'loan', icon: 'undo', tone: 'warning' },
  late_fees_waived: { subject: 'loan', icon: 'money-off', tone: 'success' },
  refund_sent: { subject: 'loan', icon: 'payments', tone: 'success' },
  due_soon: { subject: 'loan', icon: 'event', tone: 'info' },
  due_today: { subject: 'loan', icon: 'today', tone: 'info' },
  grace_ending: { subject: 'loan', icon: 'schedule', tone: 'warning' },
  overdue_notice: { subject: 'loan', icon: 'schedule', tone: 'warning' },
  support_reply: { subject: 'support', icon: 'support-agent', tone: 'info' },
};

interface MessageLayoutProps {
  message: MessageSummary;
  onPress: () => void;
  children?: ReactNode;
}

function MessageLayout({ message, onPress, children }: MessageLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { icon, tone } = propertiesByKind[message.kind];
  return (
    <LinkCard onPress={onPress}>
      <Row>
        <Icon name={icon} color={tones[tone].text} />
        <Text variant="strong">{message.title}</Text>
      </Row>
      {children}
      <Row wrap>
        {message.readAt === null && <StatusPill label={t('inbox.unread')} tone="warning" />}
        <Text variant="caption" color="muted">
          {formatDateTime(message.createdAt)}
        </Text>
      </Row>
    </LinkCard>
  );
}

/** Leads to the inbox, which has the message's text. */
export function MessageSummaryCard({ message }: { message: MessageSummary }): ReactNode {
  return <MessageLayout message={message} onPress={() => router.navigate('/inbox')} />;
}

/** Opens the message's subject, and marks the message as read. */
export const MessageCard = memo(function MessageCard({ message }: { message: Message }): ReactNode {
  const markRead = useMarkMessageRead();
  const { subject } = propertiesByKind[message.kind];
  const isUnread = message.readAt === null;

  function openSubject(): void {
    // If this request fails, the message stays unread and navigation still happens.
    if (isUnread) markRead.sendRequest({ params: { id: message.id } });
    router.navigate(subject === 'support' ? '/support' : `/${subject}/${message.subjectId}`);
  }

  return (
    <MessageLayout message={message} onPress={openSubject}>
      <Text color={isUnread ? 'default' : 'muted'}>{message.body}</Text>
    </MessageLayout>
  );
});
