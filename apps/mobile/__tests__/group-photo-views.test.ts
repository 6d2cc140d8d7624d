import type { AuditEvent } from '@ponleu/contract';
import { groupPhotoViews } from '@/components/audit/group-photo-views';

const VIEW: AuditEvent = {
  id: 'view',
  at: '2027-01-11T03:10:00.000Z',
  action: 'photo_viewed',
  actorRole: 'officer',
  staffName: 'Sample Bopha',
  amount: null,
  details: { kind: 'selfie' },
};

test("merges one officer's consecutive views", () => {
  expect(groupPhotoViews([VIEW, VIEW, VIEW])).toEqual([{ ...VIEW, details: { photoCount: 3 } }]);
});

test.each<Partial<AuditEvent>>([
  { staffName: 'Sample Rith' },
  { at: '2027-01-11T03:09:00.000Z' },
  { action: 'application_opened' },
])('keeps an event with %o separate', (difference) => {
  const events = [VIEW, { ...VIEW, ...difference }];

  expect(groupPhotoViews(events)).toEqual(events);
});
