import type { z } from 'zod';
import { applicationRoutes } from './applications/routes';
import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { bookRoutes } from './books/routes';
import { borrowerRoutes } from './borrowers/routes';
import { collectionRoutes } from './collections/routes';
import { commonRoutes } from './common/routes';
import { documentRoutes } from './documents/routes';
import { holidayRoutes } from './holidays/routes';
import { homeRoutes } from './home/routes';
import { loanRoutes } from './loans/routes';
import { messageRoutes } from './messages/routes';
import { noticeRoutes } from './notices/routes';
import { payoutRoutes } from './payouts/routes';
import { reviewRoutes } from './review/routes';
import { searchRoutes } from './search/routes';
import { statementRoutes } from './statements/routes';
import { supportRoutes } from './support/routes';

export const routes = {
  ...commonRoutes,
  ...authRoutes,
  ...borrowerRoutes,
  ...documentRoutes,
  ...applicationRoutes,
  ...reviewRoutes,
  ...holidayRoutes,
  ...payoutRoutes,
  ...searchRoutes,
  ...auditRoutes,
  ...homeRoutes,
  ...loanRoutes,
  ...noticeRoutes,
  ...messageRoutes,
  ...supportRoutes,
  ...collectionRoutes,
  ...statementRoutes,
  ...bookRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type PartName<Name extends RouteName, Parts> = keyof Routes[Name] & Parts;

/** What a handler receives, after validation. */
export type RouteInput<Name extends RouteName> = {
  [Part in PartName<Name, 'params' | 'query' | 'body'>]: z.output<Routes[Name][Part]>;
};

/** What a client sends. */
export type RouteRequest<Name extends RouteName> = {
  [Part in PartName<Name, 'params' | 'body'>]: z.input<Routes[Name][Part]>;
} & { [Part in PartName<Name, 'query'>]?: z.input<Routes[Name][Part]> };

/** The JSON reply; void for a route that has none. */
export type RouteReply<Name extends RouteName> = Routes[Name] extends { reply: infer Schema }
  ? z.output<Schema>
  : void;

type UrlValues = Record<string, string | number | undefined>;

/** The path and query string of one request, with every value percent-encoded. */
export function buildRouteUrl(
  name: RouteName,
  { params = {}, query = {} }: { params?: UrlValues; query?: UrlValues },
): string {
  const path = routes[name].path.replace(/:(\w+)/g, (_match, key: string) =>
    encodeURIComponent(params[key] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([key, value]) =>
    value === undefined ? [] : [`${key}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
