import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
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
          {query.hasNextPage && (
            <Button
              variant="text"
              label={t('common.loadMore')}
              onPress={() => void query.fetchNextPage()}
              isPending={query.isFetchingNextPage}
              needsConnection
            />
          )}
        </Column>
      )}
    </QueryView>
  );
}
