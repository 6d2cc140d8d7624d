import { dateOrTimestampField, phoneField } from '@ponleu/contract';
import { resolveInstant } from '@ponleu/server/loans/resolve-instant';
import { runNightlyJob } from '@ponleu/server/platform/jobs/nightly-job';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { DevBackend } from '../main/backend';
import { listLogins } from './list-logins';
import { renderDevPage } from './page';

const smsQuery = z.object({ phone: phoneField.optional() });
const clockBody = z.object({ now: dateOrTimestampField });

export function registerDevRoutes(app: FastifyInstance, { services, saveClock }: DevBackend): void {
  const { clock, sms } = services;

  app.get('/dev', async (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', "default-src 'self' 'unsafe-inline'")
      .send(await renderDevPage(services)),
  );

  app.get('/dev/logins', () => listLogins(services));

  app.get<{ Querystring: z.output<typeof smsQuery> }>(
    '/dev/sms',
    { schema: { querystring: smsQuery } },
    async ({ query: { phone } }) => (phone ? sms.listMessages(phone) : sms.messages),
  );

  app.post<{ Body: z.output<typeof clockBody> }>(
    '/dev/clock',
    { schema: { body: clockBody } },
    async (request, reply) => {
      const now = resolveInstant(request.body.now);
      if (now < clock.getNow()) {
        return reply.code(422).send({
          code: 'clock_backwards',
          message: `The clock only moves forward, and is at ${clock.getNow().toISOString()}.`,
        });
      }
      clock.setNow(now);
      await saveClock();
      return { now: now.toISOString() };
    },
  );

  app.post('/dev/nightly', async () => {
    await runNightlyJob(services);
    return { finishedAt: clock.getNow().toISOString() };
  });
}
