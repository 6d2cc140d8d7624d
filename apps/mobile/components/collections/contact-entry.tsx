import type { Contact, ContactChannel } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

const channelIcons: Record<ContactChannel, IconName> = {
  call: 'call',
  sms: 'sms',
  in_app: 'inbox',
};

export function ContactEntry({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <Row align="flex-start">
      <Icon name={channelIcons[contact.channel]} size={20} />
      <Column fill gap="none">
        <Text variant="label">{`${t(`collections.channels.${contact.channel}`)} · ${contact.agentName}`}</Text>
        <Text variant="caption" color="muted">
          {formatDateTime(contact.at)}
        </Text>
        {contact.note !== '' && <Text variant="small">{contact.note}</Text>}
        {contact.outcome !== null && <Text variant="small">{contact.outcome}</Text>}
      </Column>
    </Row>
  );
}
