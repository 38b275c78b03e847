import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireRole } from '../ecosystems/access.js';
import { searchQuerySchema, searchResultsSchema } from './schemas.js';
import { searchEcosystem } from './service.js';

export const searchRoutes = [
  defineRoute({
    method: 'get',
    path: '/ecosystems/:id/search',
    operationId: 'searchEcosystem',
    summary: "Search the titles and messages of the caller's conversations",
    access: requireRole('operator'),
    params: idParamsSchema,
    query: searchQuerySchema,
    response: searchResultsSchema,
    notFoundResponse: { conversations: [], messages: [], nextCursor: null },
    handle: ({ context, caller, query }) => searchEcosystem(context.database, caller, query),
  }),
];
