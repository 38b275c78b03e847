import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { addMember, generateUserId } from '../support/fixtures.js';
import { registerDevice } from '../support/push.js';
import { waitForDueJobs } from '../support/time.js';
import { createWorkflowFixture, finishRun, getStatusAndCode } from './workflow-fixture.js';

test('an assignment arrives live', async () => {
  const { supervisor, operator, createRun } = await createWorkflowFixture();
  const connection = await operator.connect();

  await createRun(supervisor, { assigneeId: operator.id });

  expect(await connection.waitForEvent('run:update')).toMatchObject({ state: 'assigned', name: 'Oil check' });
});

test('an assignment is pushed with its name and asset', async () => {
  const { supervisor, operator, createRun } = await createWorkflowFixture();
  const device = await registerDevice(operator);

  await createRun(supervisor, { assigneeId: operator.id, asset: 'Press-07' });

  await expect.poll(() => device.pushes).toMatchObject([{ body: 'Oil check · Press-07' }]);
});

test('a run for oneself sends no push', async () => {
  const { operator, createRun } = await createWorkflowFixture();
  const device = await registerDevice(operator);

  await createRun(operator);

  await waitForDueJobs();
  expect(device.pushes).toEqual([]);
});

test('an operator cannot assign, reassign or cancel', async () => {
  const { supervisor, operator, createRun, postRun } = await createWorkflowFixture();
  const run = await createRun();
  const body = { assigneeId: supervisor.id };

  const responses = await Promise.all([
    postRun(operator, body),
    operator.post(`/runs/${run.id}/reassign`, body),
    operator.post(`/runs/${run.id}/cancel`),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
});

test('a run cannot be assigned outside the ecosystem', async () => {
  const { supervisor, postRun } = await createWorkflowFixture();
  const { operator: nonMember } = await createWorkflowFixture();

  expect(await getStatusAndCode(postRun(supervisor, { assigneeId: nonMember.id }))).toEqual([
    409,
    'assignee_not_member',
  ]);
});

test('a repeated request creates one run', async () => {
  const { operator, createRun } = await createWorkflowFixture();

  const [first, second] = await Promise.all([1, 2].map(() => createRun(operator, { clientId: 'tap-1' })));

  expect(second.id).toBe(first.id);
});

test('a repeated request returns its run after the template has been deleted', async () => {
  const { admin, operator, template, createRun } = await createWorkflowFixture();
  const run = await createRun(operator, { clientId: 'tap-1' });
  await getBody(admin.delete(`/workflow-templates/${template.id}`));

  expect(await createRun(operator, { clientId: 'tap-1' })).toEqual(run);
});

test("the assignee's first open starts the run", async () => {
  const { operator, createRun } = await createWorkflowFixture();
  const run = await createRun();

  const started = await getBody(operator.post(`/runs/${run.id}/start`));

  expect(started).toMatchObject({ state: 'in_progress', startedAt: expect.any(String) });
});

test('opening a started run changes nothing', async () => {
  const { operator, createRun } = await createWorkflowFixture();
  const run = await createRun();
  const started = await getBody(operator.post(`/runs/${run.id}/start`));

  expect(await getBody(operator.post(`/runs/${run.id}/start`))).toEqual(started);
});

test('a run without a chat is visible to its assignee and to supervisors only', async () => {
  const { ecosystemId, admin, supervisor, runsPath, createRun } = await createWorkflowFixture();
  const otherUser = await addMember(admin, ecosystemId, 'operator');
  const connection = await otherUser.connect();

  const run = await createRun();
  const ownRun = await createRun(otherUser);

  await connection.waitForEvent('run:update');
  expect(connection.getPayloads('run:update')).toMatchObject([{ id: ownRun.id }]);
  expect((await otherUser.get(`/runs/${run.id}`)).status).toBe(404);
  expect((await getBody(otherUser.get(runsPath))).items).toHaveLength(1);
  expect((await getBody(supervisor.get(runsPath))).items).toHaveLength(2);
});

test("the creator must belong to the run's chat", async () => {
  const { ecosystemId, admin, supervisor, operator, postRun } = await createWorkflowFixture();
  const chat = await getBody(
    admin.post(`/ecosystems/${ecosystemId}/conversations`, { kind: 'chat', memberIds: [supervisor.id] }),
  );

  expect(await getStatusAndCode(postRun(operator, { conversationId: chat.id }))).toEqual([404, 'not_found']);
});

test("a removed member's open run waits for reassignment", async () => {
  const { ecosystemId, admin, supervisor, operator, createRun } = await createWorkflowFixture();
  const run = await createRun();
  const connection = await supervisor.connect();

  await getBody(admin.delete(`/ecosystems/${ecosystemId}/members/${operator.id}`));

  await connection.waitForEvent('run:update', ({ assigneeId }) => assigneeId === null);
  await getBody(supervisor.post(`/runs/${run.id}/reassign`, { assigneeId: supervisor.id }));
  expect(await finishRun(supervisor, run)).toMatchObject({ state: 'completed' });
});

test('an invited person with a run can be removed', async () => {
  const { ecosystemId, admin, createRun } = await createWorkflowFixture();
  const userId = generateUserId();
  await getBody(admin.post(`/ecosystems/${ecosystemId}/members`, { userId, role: 'operator' }));
  const run = await createRun(admin, { assigneeId: userId });

  await getBody(admin.delete(`/ecosystems/${ecosystemId}/members/${userId}`));

  expect(await getBody(admin.get(`/runs/${run.id}`))).toMatchObject({ assigneeId: null });
});

test('finished runs are paged without gaps', async () => {
  const { supervisor, runsPath, createRun } = await createWorkflowFixture();
  const runs = await Promise.all(Array.from({ length: 31 }, () => createRun()));
  await Promise.all(runs.map(({ id }) => getBody(supervisor.post(`/runs/${id}/cancel`))));

  const first = await getBody(supervisor.get(`${runsPath}?stateFilter=finished`));
  const second = await getBody(supervisor.get(`${runsPath}?stateFilter=finished&cursor=${first.nextCursor}`));

  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(31);
  expect(second.nextCursor).toBeNull();
});

test('known assets are listed once, ignoring case', async () => {
  const { ecosystemId, operator, createRun } = await createWorkflowFixture();
  await createRun(operator, { asset: 'PRESS-07' });
  await createRun(operator, { asset: 'Forklift 2' });

  const { items } = await getBody(operator.get(`/ecosystems/${ecosystemId}/assets`));

  expect(items.map((asset) => asset.toLowerCase())).toEqual(['forklift 2', 'press-07']);
});
