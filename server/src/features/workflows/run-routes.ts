import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { requireEntityRole, requireRole } from '../ecosystems/access.js';
import { saveAnswers } from './answers.js';
import { reassignRun } from './assignment.js';
import { createRun } from './create-run.js';
import { requireRunReader } from './run-access.js';
import { getRun, listKnownAssets } from './run-queries.js';
import {
  createRunRequestSchema,
  reassignRunRequestSchema,
  runListQuerySchema,
  runPageSchema,
  runSchema,
  saveAnswersRequestSchema,
} from './run-schemas.js';
import { cancelRun, completeRun, listRuns, startRun } from './run-service.js';

const requireRunSupervisor = requireEntityRole('workflow_runs', 'supervisor');

export const runRoutes = [
  defineRoute({
    method: 'get',
    path: '/ecosystems/:id/runs',
    operationId: 'listRuns',
    summary: "List the caller's runs, newest first; a supervisor gets everyone's",
    access: requireRole('operator'),
    params: idParamsSchema,
    query: runListQuerySchema,
    response: runPageSchema,
    notFoundResponse: { items: [], nextCursor: null },
    handle: ({ context, caller, query }) => listRuns(context, caller, query),
  }),
  defineRoute({
    method: 'post',
    path: '/ecosystems/:id/runs',
    operationId: 'createRun',
    summary: "Create a run of a template's published version; with alarmId, this acknowledges the alarm",
    access: requireRole('operator'),
    params: idParamsSchema,
    body: createRunRequestSchema,
    response: runSchema,
    status: 201,
    handle: ({ context, caller, body }) => createRun(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/ecosystems/:id/assets',
    operationId: 'listAssets',
    summary: 'List the asset names that bots, recent alarms and recent runs use',
    access: requireRole('operator'),
    params: idParamsSchema,
    response: createListSchema(z.string()),
    notFoundResponse: { items: [] },
    handle: async ({ context, caller }) => ({ items: await listKnownAssets(context.database, caller) }),
  }),
  defineRoute({
    method: 'get',
    path: '/runs/:id',
    operationId: 'getRun',
    summary: 'Get a run with its steps and answers',
    access: requireRunReader,
    params: idParamsSchema,
    response: runSchema,
    handle: ({ context, params }) => getRun(context.database, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/runs/:id',
    operationId: 'saveRunAnswers',
    summary: "Save the assignee's answers; after a reassignment or cancellation they become late answers",
    access: requireRunReader,
    params: idParamsSchema,
    body: saveAnswersRequestSchema,
    response: runSchema,
    handle: ({ context, caller, params, body }) => saveAnswers(context, caller, params.id, body.answers),
  }),
  defineRoute({
    method: 'post',
    path: '/runs/:id/start',
    operationId: 'startRun',
    summary: 'Start a run, as its assignee',
    access: requireRunReader,
    params: idParamsSchema,
    response: runSchema,
    handle: ({ context, caller, params }) => startRun(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/runs/:id/complete',
    operationId: 'completeRun',
    summary: 'Complete a run, post its summary card and resolve its alarm',
    access: requireRunReader,
    params: idParamsSchema,
    response: runSchema,
    handle: ({ context, caller, params }) => completeRun(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/runs/:id/reassign',
    operationId: 'reassignRun',
    summary: 'Give an open run to another member',
    access: requireRunSupervisor,
    params: idParamsSchema,
    body: reassignRunRequestSchema,
    response: runSchema,
    handle: ({ context, caller, params, body }) => reassignRun(context, caller, params.id, body.assigneeId),
  }),
  defineRoute({
    method: 'post',
    path: '/runs/:id/cancel',
    operationId: 'cancelRun',
    summary: 'Cancel an open run; its alarm stays open',
    access: requireRunSupervisor,
    params: idParamsSchema,
    response: runSchema,
    handle: ({ context, caller, params }) => cancelRun(context, caller, params.id),
  }),
];
