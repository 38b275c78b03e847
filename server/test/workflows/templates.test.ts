import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import {
  CHOICE_STEP,
  createWorkflowFixture,
  finishRun,
  getStatusAndCode,
  READING_STEP,
} from './workflow-fixture.js';

const EDIT = { name: 'Oil check', steps: [CHOICE_STEP] };

test('editing a published template makes one draft of the next version', async () => {
  const { admin, template } = await createWorkflowFixture();
  await getBody(admin.put(`/workflow-templates/${template.id}`, EDIT));

  const draft = await getBody(admin.put(`/workflow-templates/${template.id}`, { ...EDIT, name: 'Oil' }));

  expect(draft).toMatchObject({ version: 2, status: 'draft', publishedVersion: 1 });
});

test('undoing an edit returns the template to its published version', async () => {
  const { admin, template } = await createWorkflowFixture();
  await getBody(admin.put(`/workflow-templates/${template.id}`, EDIT));

  const restored = await getBody(
    admin.put(`/workflow-templates/${template.id}`, { name: template.name, steps: template.steps }),
  );

  expect(restored).toMatchObject({ version: 1, status: 'published' });
});

test('a new run uses the published version while a draft exists', async () => {
  const { admin, template, createRun } = await createWorkflowFixture();
  await getBody(admin.put(`/workflow-templates/${template.id}`, EDIT));

  expect(await createRun()).toMatchObject({ templateVersion: 1, steps: [READING_STEP] });
});

test('an open run keeps its steps when the template is republished', async () => {
  const { admin, operator, template, createRun } = await createWorkflowFixture();
  const run = await createRun();

  await getBody(admin.post(`/workflow-templates/${template.id}/publish`, EDIT));

  expect(await getBody(operator.get(`/runs/${run.id}`))).toMatchObject({
    templateVersion: 1,
    steps: [READING_STEP],
  });
});

test('a new run uses the republished version', async () => {
  const { admin, template, createRun } = await createWorkflowFixture();

  await getBody(admin.post(`/workflow-templates/${template.id}/publish`, EDIT));

  expect(await createRun()).toMatchObject({ templateVersion: 2, steps: [CHOICE_STEP] });
});

test('a repeated publication makes no further version', async () => {
  const { admin, template } = await createWorkflowFixture();
  const request = { ...EDIT, revision: template.revision };
  await getBody(admin.post(`/workflow-templates/${template.id}/publish`, request));

  const repeated = await getBody(admin.post(`/workflow-templates/${template.id}/publish`, request));

  expect(repeated).toMatchObject({ version: 2, status: 'published' });
});

test.each([
  ['no step', []],
  ['a step without a label', [{ type: 'photo', label: ' ' }]],
  ['a checklist without items', [{ type: 'checklist', label: 'Cooler' }]],
  ['a choice with one option', [{ type: 'choice', label: 'Cause', options: ['Wear'] }]],
])('a draft with %s is saved but not published', async (_title, steps) => {
  const { admin, templatesPath } = await createWorkflowFixture();
  const draft = await getBody(admin.post(templatesPath, { name: 'Draft', steps }));

  const refusal = await getStatusAndCode(admin.post(`/workflow-templates/${draft.id}/publish`));

  expect(refusal).toEqual([400, 'workflow_template_incomplete']);
});

test.each([
  ['101 steps', Array.from({ length: 101 }, () => ({ type: 'photo', label: 'Photo' }))],
  ['a repeated step ID', [READING_STEP, READING_STEP]],
  ['a reserved step ID', [{ ...READING_STEP, id: 'constructor' }]],
  ['min above max', [{ ...READING_STEP, min: 11 }]],
])('a template with %s is invalid', async (_title, steps) => {
  const { admin, templatesPath } = await createWorkflowFixture();

  expect(await getStatusAndCode(admin.post(templatesPath, { name: 'Draft', steps }))).toEqual([
    400,
    'invalid_input',
  ]);
});

test('an edit of an outdated revision is refused', async () => {
  const { admin, template } = await createWorkflowFixture();

  const request = admin.put(`/workflow-templates/${template.id}`, {
    ...EDIT,
    revision: template.revision - 1,
  });

  expect(await getStatusAndCode(request)).toEqual([409, 'workflow_template_changed']);
});

test('an operator lists only published templates and "Quick task"', async () => {
  const { admin, operator, templatesPath } = await createWorkflowFixture();
  await getBody(admin.post(templatesPath, { name: 'Draft', steps: [] }));

  const { items } = await getBody(operator.get(templatesPath));

  expect(items.map(({ name }) => name)).toEqual(['Oil check', 'Quick task']);
});

test('a supervisor cannot edit a template', async () => {
  const { supervisor, template } = await createWorkflowFixture();

  expect(await getStatusAndCode(supervisor.put(`/workflow-templates/${template.id}`, EDIT))).toEqual([
    403,
    'forbidden',
  ]);
});

test('an admin cannot edit "Quick task"', async () => {
  const { admin, getQuickTask } = await createWorkflowFixture();
  const { id } = await getQuickTask();

  expect(await getStatusAndCode(admin.put(`/workflow-templates/${id}`, EDIT))).toEqual([404, 'not_found']);
});

test('a deleted template starts no run, and its open run can be completed', async () => {
  const { admin, operator, template, createRun, postRun } = await createWorkflowFixture();
  const run = await createRun();

  await getBody(admin.delete(`/workflow-templates/${template.id}`));

  expect(await getStatusAndCode(postRun(operator))).toEqual([409, 'workflow_template_unpublished']);
  expect(await finishRun(operator, run)).toMatchObject({ state: 'completed' });
});
