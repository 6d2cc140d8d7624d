import type { Ticket } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing, type Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

type TicketStage = 'waiting' | 'replied' | 'closed';

const stageTones: Record<TicketStage, Tone> = {
  waiting: 'warning',
  replied: 'success',
  closed: 'neutral',
};

function getTicketStage({ status, replies }: Ticket): TicketStage {
  if (status === 'closed') return 'closed';
  return replies.length > 0 ? 'replied' : 'waiting';
}

export function TicketThread({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const stage = getTicketStage(ticket);
  return (
    <Column gap="sm">
      <Row wrap justify="space-between">
        <Text variant="caption" color="muted">
          {formatDateTime(ticket.createdAt)}
        </Text>
        <StatusPill label={t(`tickets.stages.${stage}`)} tone={stageTones[stage]} />
      </Row>
      <Text selectable>{ticket.message}</Text>
      {ticket.replies.map((reply) => (
        <Column key={reply.id} gap="xs" style={styles.reply}>
          <Text variant="label" color="navy">
            {t('tickets.replyAuthor')}
          </Text>
          <Text selectable>{reply.message}</Text>
          <Text variant="caption" color="muted">
            {formatDateTime(reply.createdAt)}
          </Text>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  reply: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.navyTint },
});
