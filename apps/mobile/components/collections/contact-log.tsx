import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/layout';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { useContacts } from '@/hooks/use-collections';
import { ContactEntry } from './contact-entry';

export function ContactLog({ loanId }: { loanId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useContacts(loanId);
  return (
    <QueryView query={query}>
      {(contacts) => (
        <Column>
          {contacts.length === 0 && <Text color="muted">{t('collections.emptyLog')}</Text>}
          {contacts.map((contact) => (
            <ContactEntry key={contact.id} contact={contact} />
          ))}
          <LoadMoreButton query={query} />
        </Column>
      )}
    </QueryView>
  );
}
