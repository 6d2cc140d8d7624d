import { z } from 'zod';
import type { RouteTable } from './route';
import { timestampSchema } from './schemas';

export const commonRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers once the server is ready and the database responds',
    access: 'public',
    reply: z.object({ status: z.literal('ok'), now: timestampSchema }),
  },
} as const satisfies RouteTable;
