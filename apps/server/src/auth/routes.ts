import type { Router } from '../platform/http/router';
import { readIdempotentRequest } from '../platform/idempotency/idempotent-request';
import { commitThenRefuse } from './commit-then-refuse';
import { endOwnSession } from './end-sessions';
import { requestOtp } from './request-otp';
import { refreshSession } from './sessions';
import { verifyOtp } from './verify-otp';
import { verifyTotp } from './verify-totp';

export function registerAuthRoutes(router: Router): void {
  router.addHandler('requestOtp', (context, { body }) => requestOtp(context, body.phone));

  // A command would store these replies, and so their tokens, with the Idempotency-Key.
  router.addHandler('verifyOtp', (context, { body }) =>
    commitThenRefuse(context, (transaction) => verifyOtp(transaction, body)),
  );
  router.addHandler('verifyTotp', (context, { body }, { request }) =>
    commitThenRefuse(context, (transaction) =>
      verifyTotp(transaction, body.code, readIdempotentRequest(context, request)),
    ),
  );
  router.addHandler('refreshTokens', (context, { body }) =>
    commitThenRefuse(context, (transaction) => refreshSession(transaction, body.refreshToken)),
  );

  router.addCommand('signOut', endOwnSession);
  router.addCommand('setLanguage', ({ stores, actor }, { body }) =>
    stores.users.updateUser(actor.id, { language: body.language }),
  );
}
