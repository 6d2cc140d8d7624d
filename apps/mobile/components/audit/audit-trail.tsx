import type { AuditEvent } from '@ponleu/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { QueryView } from '@/components/ui/query-view';
import { useAuditEvents } from '@/hooks/use-audit';
import { AuditRow } from './audit-row';
import { groupPhotoViews } from './group-photo-views';

function EventList({ events }: { events: AuditEvent[] }): ReactNode {
  const { t } = useTranslation();
  const [isGrouped, setIsGrouped] = useState(true);
  const groupedEvents = groupPhotoViews(events);
  return (
    <>
      {groupedEvents.length < events.length && (
        <Button
          variant="text"
          label={t(isGrouped ? 'audit.showPhotoViews' : 'audit.groupPhotoViews')}
          onPress={() => setIsGrouped(!isGrouped)}
        />
      )}
      <Column role="list" gap="sm">
        {(isGrouped ? groupedEvents : events).map((event) => (
          <AuditRow key={event.id} event={event} />
        ))}
      </Column>
    </>
  );
}

/** A card of who did what to an application and its loan. Only an officer may load it. */
export function AuditTrail({ applicationId }: { applicationId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useAuditEvents(applicationId);
  return (
    <Card title={t('audit.title')}>
      <QueryView query={query}>{(events) => <EventList events={events} />}</QueryView>
      <LoadMoreButton query={query} />
    </Card>
  );
}
