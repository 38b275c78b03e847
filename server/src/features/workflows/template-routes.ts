import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { requireEntityRole, requireRole } from '../ecosystems/access.js';
import { listLatestTemplates, listPublishedTemplates } from './template-queries.js';
import {
  publishTemplateRequestSchema,
  templateContentSchema,
  templateListQuerySchema,
  templateSchema,
  updateTemplateRequestSchema,
} from './template-schemas.js';
import { createTemplate, deleteTemplate, publishTemplate, updateTemplate } from './template-service.js';

const requireTemplateAdmin = requireEntityRole('workflow_templates', 'admin');

export const templateRoutes = [
  defineRoute({
    method: 'get',
    path: '/ecosystems/:id/workflow-templates',
    operationId: 'listWorkflowTemplates',
    summary: 'List the workflow templates; an admin gets the latest version of each, including drafts',
    access: requireRole('operator'),
    params: idParamsSchema,
    query: templateListQuerySchema,
    response: createListSchema(templateSchema),
    notFoundResponse: { items: [] },
    async handle({ context, caller, params, query }) {
      const includesDrafts = caller.role === 'admin' && query.status !== 'published';
      const listTemplates = includesDrafts ? listLatestTemplates : listPublishedTemplates;
      return { items: await listTemplates(context.database, params.id) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/ecosystems/:id/workflow-templates',
    operationId: 'createWorkflowTemplate',
    summary: 'Create a draft; its steps may be incomplete',
    access: requireRole('admin'),
    params: idParamsSchema,
    body: templateContentSchema,
    response: templateSchema,
    status: 201,
    handle: ({ context, caller, body }) => createTemplate(context, caller, body),
  }),
  defineRoute({
    method: 'put',
    path: '/workflow-templates/:id',
    operationId: 'updateWorkflowTemplate',
    summary: 'Save a draft; editing a published template makes a draft of the next version',
    access: requireTemplateAdmin,
    params: idParamsSchema,
    body: updateTemplateRequestSchema,
    response: templateSchema,
    handle: ({ context, params, body }) => updateTemplate(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/workflow-templates/:id/publish',
    operationId: 'publishWorkflowTemplate',
    summary: 'Save the given changes, if any, and publish the draft',
    access: requireTemplateAdmin,
    params: idParamsSchema,
    body: publishTemplateRequestSchema,
    response: templateSchema,
    handle: ({ context, caller, params, body }) => publishTemplate(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/workflow-templates/:id',
    operationId: 'deleteWorkflowTemplate',
    summary: 'Delete a template; its runs keep their steps',
    access: requireTemplateAdmin,
    params: idParamsSchema,
    handle: ({ context, caller, params }) => deleteTemplate(context, caller, params.id),
  }),
];
