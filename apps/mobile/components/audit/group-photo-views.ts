import type { AuditEvent } from '@ponleu/contract';
import { MINUTE_MS } from '@ponleu/rules';

function isSameViewing(newer: AuditEvent, older: AuditEvent): boolean {
  return (
    newer.action === 'photo_viewed' &&
    older.action === 'photo_viewed' &&
    newer.staffName === older.staffName &&
    Date.parse(newer.at) - Date.parse(older.at) < MINUTE_MS
  );
}

/** Opening an application fetches ten photos. This merges each such run into one event. */
export function groupPhotoViews(newestFirst: readonly AuditEvent[]): AuditEvent[] {
  const grouped: AuditEvent[] = [];
  for (const event of newestFirst) {
    const last = grouped.at(-1);
    if (last && isSameViewing(last, event)) {
      const photoCount = (last.details.photoCount ?? 1) + 1;
      grouped[grouped.length - 1] = { ...last, details: { photoCount } };
    } else {
      grouped.push(event);
    }
  }
  return grouped;
}
