import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { CONTACT_RULE_VALUES } from '@/lib/contact-rules';

const TOPICS = [
  { name: 'collected', icon: 'badge' },
  { name: 'excluded', icon: 'block' },
  { name: 'access', icon: 'lock-outline' },
  { name: 'contact', icon: 'schedule' },
  { name: 'deletion', icon: 'delete-outline' },
] as const;

function Topic({ icon, title, body }: { icon: IconName; title: string; body: string }): ReactNode {
  return (
    <Column gap="xs">
      <Row>
        <Icon name={icon} />
        <Text variant="strong">{title}</Text>
      </Row>
      <Text color="muted">{body}</Text>
    </Column>
  );
}

export function PrivacySummary(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('support.privacy.title');
  return (
    <>
      <LinkCard onPress={() => setIsOpen(true)}>
        <Topic icon="verified-user" title={title} body={t('support.privacy.summary')} />
      </LinkCard>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {TOPICS.map(({ name, icon }) => (
            <Topic
              key={name}
              icon={icon}
              title={t(`support.privacy.${name}.title`)}
              body={t(`support.privacy.${name}.body`, CONTACT_RULE_VALUES)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
