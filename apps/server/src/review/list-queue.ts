import type { Page, RouteInput, StaffApplication } from '@ponleu/contract';
import type { Context } from '../platform/context';
import { loadPage } from '../platform/pagination';
import { presentStaffApplications } from './staff-applications';
import { getQueuePageKey } from './store';

export async function listQueue(
  context: Context,
  { query }: RouteInput<'listQueue'>,
): Promise<Page<StaffApplication>> {
  const { items, nextCursor } = await loadPage(
    query,
    (page) => context.stores.review.listUndecidedApplications(page),
    getQueuePageKey,
  );
  return { items: await presentStaffApplications(context, items), nextCursor };
}
