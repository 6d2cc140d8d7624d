import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListScreen } from '@/components/ui/paged-list';
import { useHome } from '@/hooks/use-home';
import { useMarkMessagesReadThrough, useMessages } from '@/hooks/use-messages';
import { MessageCard } from './message-card';

function MarkAllReadButton({ newestMessageId }: { newestMessageId: string }): ReactNode {
  const { t } = useTranslation();
  const markRead = useMarkMessagesReadThrough();
  return (
    <>
      <ErrorBanner error={markRead.error} />
      <Button
        variant="secondary"
        icon="done-all"
        label={t('inbox.markAllRead')}
        onPress={() => markRead.sendRequest({ params: { id: newestMessageId } })}
        isPending={markRead.isPending}
        needsConnection
      />
    </>
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const messages = useMessages();
  const unreadCount = useHome().data?.unreadCount ?? 0;
  const newestMessage = messages.data?.[0];
  return (
    <ListScreen
      header={{
        title: t('inbox.title'),
        subtitle:
          unreadCount > 0 ? t('inbox.unreadCount', { count: unreadCount }) : t('inbox.subtitle'),
      }}
      query={messages}
      getKey={(message) => message.id}
      renderItem={(message) => <MessageCard message={message} />}
      empty={{ icon: 'inbox', title: t('inbox.emptyTitle'), message: t('inbox.emptyMessage') }}
    >
      {unreadCount > 0 && newestMessage && <MarkAllReadButton newestMessageId={newestMessage.id} />}
    </ListScreen>
  );
}
