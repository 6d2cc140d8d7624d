import {
  buildRouteUrl,
  ROLES,
  routes,
  type RouteDefinition,
  type RouteName,
} from '@ponleu/contract';
import { MINUTE_MS } from '@ponleu/rules';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { ApiClient } from '../../dev/scenario/api-client';
import { test } from '../support/api-test';
import { signInBySms } from '../support/sign-in';

const ROUTE_ENTRIES = Object.entries(routes) as [RouteName, RouteDefinition][];
const ACCESS_REFUSAL_CODES = ['not_signed_in', 'second_factor_required', 'wrong_role'];

function selectRouteNames(predicate: (route: RouteDefinition) => boolean) {
  return ROUTE_ENTRIES.filter(([, route]) => predicate(route))
    .map(([name]) => name)
    .sort();
}

function mapRoutes(getOutcome: (route: RouteDefinition) => string) {
  return Object.fromEntries(ROUTE_ENTRIES.map(([name, route]) => [name, getOutcome(route)]));
}

/** Calls every route without a body. An outcome is an access refusal's code, or 'admitted'. */
async function collectOutcomes({ baseUrl, accessToken }: ApiClient) {
  const outcomes: Record<string, string> = {};
  // Signing out ends the session, so it goes last.
  for (const name of [
    ...selectRouteNames((route) => route !== routes.signOut),
    'signOut' as const,
  ]) {
    const { method, path } = routes[name];
    const response = await fetch(baseUrl + path.replace(/:\w+/g, randomUUID()), {
      method,
      headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
    });
    const { code } = response.ok ? { code: '' } : await response.json();
    outcomes[name] =
      ACCESS_REFUSAL_CODES.includes(code) || response.status >= 500 ? code : 'admitted';
  }
  return outcomes;
}

test('the server registers every route of the contract and no other', async ({ server }) => {
  const registered = Object.entries(server.app.swagger().paths ?? {}).flatMap(
    ([path, operations]) =>
      Object.keys(operations).map(
        (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
      ),
  );
  expect(registered.sort()).toEqual(
    ROUTE_ENTRIES.map(([, { method, path }]) => `${method} ${path}`).sort(),
  );
});

test('only the health check and the sign-in routes name no roles', () => {
  expect(selectRouteNames(({ access }) => access === 'public')).toEqual([
    'getHealth',
    'refreshTokens',
    'requestOtp',
    'verifyOtp',
  ]);
  expect(selectRouteNames(({ access }) => access === 'first_factor')).toEqual([
    'signOut',
    'verifyTotp',
  ]);
});

test('a collector has only the collection routes', () => {
  expect(selectRouteNames(({ access }) => access.includes('collector'))).toEqual([
    'getLoan',
    'listContacts',
    'listOverdueLoans',
    'logContact',
    'recordCallOutcome',
    'setLanguage',
  ]);
});

test('a caller without a token reaches only the public routes', async ({ server }) => {
  expect(await collectOutcomes(server.anonymous)).toEqual(
    mapRoutes(({ access }) => (access === 'public' ? 'admitted' : 'not_signed_in')),
  );
});

test.for(ROLES)('the %s role reaches only its own routes', async (role, { server }) => {
  const client = await (role === 'borrower' ? server.createBorrower() : server.createStaff(role));
  // An active loan keeps DELETE /account from ending the borrower's session.
  if (role === 'borrower') {
    await client.callRoute('saveProfile', { body: server.buildProfile() });
    await server.createActiveLoan({ borrower: client });
  }
  expect(await collectOutcomes(client)).toEqual(
    mapRoutes(({ access }) =>
      typeof access === 'string' || access.includes(role) ? 'admitted' : 'wrong_role',
    ),
  );
});

test.for(['officer', 'collector'] as const)(
  'the %s role reaches none of its routes before the second factor',
  async (role, { server }) => {
    const { phone } = await server.createStaff(role);
    server.advanceTime(MINUTE_MS);
    const { client } = await signInBySms(server, phone);
    expect(await collectOutcomes(client)).toEqual(
      mapRoutes(({ access }) =>
        typeof access === 'string' ? 'admitted' : 'second_factor_required',
      ),
    );
  },
);

test("every borrower route that takes an ID answers 404 for another borrower's record", async ({
  server,
}) => {
  const { borrower, loan } = await server.createActiveLoan();
  const { application } = await server.createOffer();
  const [message] = (await borrower.callRoute('listMessages', {})).items;
  const requests: Partial<Record<RouteName, { id: string; body?: object }>> = {
    getApplication: { id: application.id },
    getOfferAgreement: { id: application.id },
    acceptOffer: { id: application.id, body: { signedName: application.fullName } },
    declineApplication: { id: application.id, body: {} },
    getLoan: { id: loan.id },
    getLoanAgreement: { id: loan.id },
    createNotice: { id: loan.id, body: { amount: '5.00' } },
    markMessageRead: { id: message!.id },
    markMessagesReadThrough: { id: message!.id },
  };
  const stranger = await server.createApplicant({ fullName: application.fullName });

  for (const name of selectRouteNames(
    ({ access, path }) => access.includes('borrower') && path.includes(':'),
  )) {
    const request = requests[name];
    if (!request) throw new Error(`This test has no request for the route: name=${name}`);
    const response = await fetch(server.url + buildRouteUrl(name, { params: { id: request.id } }), {
      method: routes[name].method,
      headers: {
        authorization: `Bearer ${stranger.accessToken}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(request.body),
    });
    expect(response.status, name).toBe(404);
  }
});

test("a borrower's lists hold no record of another borrower", async ({ server }) => {
  const { borrower } = await server.createActiveLoan();
  await borrower.callRoute('createTicket', { body: { message: 'Sample question' } });
  const stranger = await server.createBorrower();
  for (const name of selectRouteNames(
    ({ access, method, query }) =>
      access.includes('borrower') && method === 'GET' && query !== undefined,
  )) {
    expect(await stranger.callRoute(name, {}), name).toMatchObject({ items: [] });
  }
});
