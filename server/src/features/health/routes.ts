import { z } from 'zod';
import { allowAnyone } from '../../http/access.js';
import { defineRoute } from '../../http/route.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health/live',
    operationId: 'getLiveness',
    summary: 'Check that the process is running',
    access: allowAnyone,
    response: healthSchema,
    handle: () => Promise.resolve({ status: 'ok' as const }),
  }),
  defineRoute({
    method: 'get',
    path: '/health/ready',
    operationId: 'getReadiness',
    summary: 'Check that the process can reach its database',
    access: allowAnyone,
    response: healthSchema,
    handle: async ({ context }) => {
      await context.database.execute('select 1');
      return { status: 'ok' as const };
    },
  }),
];
