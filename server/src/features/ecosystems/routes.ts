import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { requireUser } from '../accounts/authentication.js';
import { requireRole } from './access.js';
import { listEcosystems } from './queries.js';
import { createEcosystemRequestSchema, ecosystemSchema, updateEcosystemRequestSchema } from './schemas.js';
import { createEcosystem, updateEcosystem } from './service.js';

export const ecosystemRoutes = [
  defineRoute({
    method: 'get',
    path: '/ecosystems',
    operationId: 'listEcosystems',
    summary: "List the caller's ecosystems",
    access: requireUser,
    response: createListSchema(ecosystemSchema),
    handle: async ({ context, caller }) => ({ items: await listEcosystems(context.database, caller.userId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/ecosystems',
    operationId: 'createEcosystem',
    summary: 'Create an ecosystem, as a server admin or the admin of any ecosystem',
    access: requireUser,
    body: createEcosystemRequestSchema,
    response: ecosystemSchema,
    status: 201,
    handle: ({ context, caller, body }) => createEcosystem(context, caller.userId, body.name),
  }),
  defineRoute({
    method: 'patch',
    path: '/ecosystems/:id',
    operationId: 'updateEcosystem',
    summary: 'Rename the ecosystem or change its automatic escalation',
    access: requireRole('admin'),
    params: idParamsSchema,
    body: updateEcosystemRequestSchema,
    response: ecosystemSchema,
    handle: ({ context, caller, body }) => updateEcosystem(context, caller, body),
  }),
];
