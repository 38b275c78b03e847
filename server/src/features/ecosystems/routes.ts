import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { requireUser } from '../accounts/authentication.js';
import { requireRole } from './access.js';
import { listMembers } from './member-queries.js';
import { inviteMember, removeMember, updateMember } from './member-service.js';
import { listEcosystems } from './queries.js';
import {
  createEcosystemRequestSchema,
  ecosystemSchema,
  invitationSchema,
  inviteMemberRequestSchema,
  memberParamsSchema,
  memberSchema,
  updateMemberRequestSchema,
} from './schemas.js';
import { createEcosystem } from './service.js';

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
    method: 'get',
    path: '/ecosystems/:id/members',
    operationId: 'listMembers',
    summary: 'List the members',
    access: requireRole('operator'),
    params: idParamsSchema,
    response: createListSchema(memberSchema),
    outsiderResponse: { items: [] },
    handle: async ({ context, params }) => ({ items: await listMembers(context.database, params.id) }),
  }),
  defineRoute({
    method: 'post',
    path: '/ecosystems/:id/members',
    operationId: 'inviteMember',
    summary: 'Add an existing account, or create one with an invite code',
    access: requireRole('admin'),
    params: idParamsSchema,
    body: inviteMemberRequestSchema,
    response: invitationSchema,
    status: 201,
    handle: ({ context, caller, body }) => inviteMember(context, caller, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/ecosystems/:id/members/:userId',
    operationId: 'updateMember',
    summary: "Change a member's role or profile",
    access: requireRole('admin'),
    params: memberParamsSchema,
    body: updateMemberRequestSchema,
    response: memberSchema,
    handle: ({ context, caller, params, body }) => updateMember(context, caller, params.userId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/ecosystems/:id/members/:userId',
    operationId: 'removeMember',
    summary: 'Remove a member',
    access: requireRole('admin'),
    params: memberParamsSchema,
    response: memberSchema,
    handle: ({ context, caller, params }) => removeMember(context, caller, params.userId),
  }),
];
