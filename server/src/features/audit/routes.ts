import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireRole } from '../ecosystems/access.js';
import { listAuditEntries } from './queries.js';
import { auditPageSchema, auditQuerySchema } from './schemas.js';

export const auditRoutes = [
  defineRoute({
    method: 'get',
    path: '/ecosystems/:id/audit-entries',
    operationId: 'listAuditEntries',
    summary: 'List admin actions, newest first',
    access: requireRole('admin'),
    params: idParamsSchema,
    query: auditQuerySchema,
    response: auditPageSchema,
    notFoundResponse: { items: [], nextCursor: null },
    handle: ({ context, params, query }) => listAuditEntries(context.database, params.id, query),
  }),
];
