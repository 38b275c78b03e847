import { getBody } from '../support/clients.js';
import type { AccessFixture } from './access-fixture.js';
import {
  createRun,
  createWorkflowDraft,
  createWorkflowTemplate,
  RUN_ANSWERS,
  WORKFLOW_TEMPLATE,
} from './entities.js';
import {
  ADMINS,
  createListPolicy,
  MEMBERS,
  type RouteTable,
  RUN_ASSIGNEE,
  RUN_READERS,
  SUPERVISORS,
} from './policies.js';

function prepareDraft(body?: object) {
  return async (fixture: AccessFixture) => ({ id: (await createWorkflowDraft(fixture)).id, body });
}

function prepareRun(body?: object) {
  return async (fixture: AccessFixture) => ({ id: (await createRun(fixture)).id, body });
}

async function prepareRunList(fixture: AccessFixture) {
  await createRun(fixture);
  return { id: fixture.ecosystemId };
}

export const workflowRoutes: RouteTable = {
  'GET /ecosystems/{id}/workflow-templates': [createListPolicy(MEMBERS), prepareRunList],
  'POST /ecosystems/{id}/workflow-templates': [
    ADMINS,
    ({ ecosystemId }) => ({ id: ecosystemId, body: WORKFLOW_TEMPLATE }),
  ],
  'PUT /workflow-templates/{id}': [ADMINS, prepareDraft(WORKFLOW_TEMPLATE)],
  'DELETE /workflow-templates/{id}': [ADMINS, prepareDraft()],
  'POST /workflow-templates/{id}/publish': [ADMINS, prepareDraft({})],

  'GET /ecosystems/{id}/assets': [createListPolicy(MEMBERS), prepareRunList],
  'GET /ecosystems/{id}/runs': [createListPolicy(RUN_READERS), prepareRunList],
  'POST /ecosystems/{id}/runs': [
    SUPERVISORS,
    async (fixture) => ({
      id: fixture.ecosystemId,
      body: { templateId: (await createWorkflowTemplate(fixture)).id, assigneeId: fixture.setupAdmin.id },
    }),
  ],
  'GET /runs/{id}': [RUN_READERS, prepareRun()],
  'PATCH /runs/{id}': [RUN_ASSIGNEE, prepareRun(RUN_ANSWERS)],
  'POST /runs/{id}/start': [RUN_ASSIGNEE, prepareRun()],
  'POST /runs/{id}/complete': [
    RUN_ASSIGNEE,
    async (fixture) => {
      const { id } = await createRun(fixture);
      await getBody(fixture.operator.patch(`/runs/${id}`, RUN_ANSWERS));
      return { id };
    },
  ],
  'POST /runs/{id}/reassign': [
    SUPERVISORS,
    async (fixture) => ({ id: (await createRun(fixture)).id, body: { assigneeId: fixture.setupAdmin.id } }),
  ],
  'POST /runs/{id}/cancel': [SUPERVISORS, prepareRun()],
};
