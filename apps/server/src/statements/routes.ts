import { MAX_STATEMENT_BYTES } from '@ponleu/contract';
import { errorCodes } from 'fastify';
import type { Router } from '../platform/http/router';
import { Refusal } from '../platform/refusal';
import { dismissReceipt } from './dismiss-receipt';
import { hideSenderAccounts } from './hide-sender-accounts';
import { listReceipts } from './list-receipts';
import { importAndRenderReport } from './render-report';

/** The body is the file's bytes, whatever content type the client declares. */
function registerImportRoute(router: Router): void {
  const { app } = router;
  // Fastify refuses a malformed Content-Type before it selects a parser.
  app.addHook('onRequest', (request, _reply, done) => {
    delete request.raw.headers['content-type'];
    done();
  });
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.setErrorHandler((error) => {
    const isTooLarge = error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE;
    throw isTooLarge ? new Refusal('statement_too_large') : error;
  });
  router.addHandler(
    'importStatement',
    async (context, { query }, { request, reply }) => {
      const bytes = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
      const json = await importAndRenderReport(context, bytes, query.commit);
      reply.type('application/json; charset=utf-8');
      return json;
    },
    { bodyLimit: MAX_STATEMENT_BYTES },
  );
}

export function registerStatementRoutes(router: Router): void {
  router.addScope(registerImportRoute);
  router.addHandler('listReceipts', async (context, input) =>
    hideSenderAccounts(context, await listReceipts(context, input)),
  );
  router.addCommand('dismissReceipt', dismissReceipt);
}
