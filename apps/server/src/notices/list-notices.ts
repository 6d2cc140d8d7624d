import type { ListedNotice, Page, RouteInput } from '@ponleu/contract';
import type { UserContext } from '../platform/context';
import { loadPage, mapPage } from '../platform/pagination';
import { presentNotice } from './present-notice';
import { getNoticePageKey } from './store';

export async function listNotices(
  { stores }: UserContext,
  { query }: RouteInput<'listNotices'>,
): Promise<Page<ListedNotice>> {
  const rows = await loadPage(query, (page) => stores.notices.listNotices(page), getNoticePageKey);
  return mapPage(rows, ({ notice, ...label }) => ({ ...presentNotice(notice), ...label }));
}
