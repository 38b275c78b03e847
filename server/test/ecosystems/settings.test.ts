import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';
import { testServer } from '../support/test-server.js';
import { advanceTime, SECOND_MS, waitForDueJobs } from '../support/time.js';

test('a rename reaches the members', async () => {
  const { admin, operator, ecosystemId } = await createEcosystemFixture();
  const connection = await operator.connect();

  await admin.patch(`/ecosystems/${ecosystemId}`, { name: ' Line 4 ' });

  expect(await connection.waitForEvent('ecosystem:update')).toEqual({
    id: ecosystemId,
    name: 'Line 4',
    autoEscalationSeconds: null,
  });
});

test('a rename keeps the automatic escalation', async () => {
  const { admin, ecosystemId } = await createEcosystemFixture();
  await admin.patch(`/ecosystems/${ecosystemId}`, { autoEscalationSeconds: 600 });

  const response = await admin.patch(`/ecosystems/${ecosystemId}`, { name: 'Line 4' });

  expect(response.body).toMatchObject({ name: 'Line 4', autoEscalationSeconds: 600 });
});

test('automatic escalation applies to an alarm that was open when it was turned on', async () => {
  const { admin, bot, ecosystemId } = await createEcosystemFixture();
  const alarm = await getBody(bot.post('/bot/alarms', { severity: 'critical' }));
  await admin.patch(`/ecosystems/${ecosystemId}`, { autoEscalationSeconds: 60 });
  await waitForDueJobs();

  advanceTime(61 * SECOND_MS);
  await waitForDueJobs();

  expect((await admin.get(`/alarms/${alarm.id}`)).body.state).toBe('escalated');
});

test('turning automatic escalation off cancels a waiting escalation', async () => {
  const { admin, bot, ecosystemId } = await createEcosystemFixture();
  await admin.patch(`/ecosystems/${ecosystemId}`, { autoEscalationSeconds: 60 });
  const alarm = await getBody(bot.post('/bot/alarms', { severity: 'critical' }));
  await admin.patch(`/ecosystems/${ecosystemId}`, { autoEscalationSeconds: null });

  advanceTime(61 * SECOND_MS);
  await waitForDueJobs();

  expect((await admin.get(`/alarms/${alarm.id}`)).body.state).toBe('active');
});

test('the log names who changed what, newest first', async () => {
  const { admin, operator, ecosystemId } = await createEcosystemFixture();
  await admin.patch(`/ecosystems/${ecosystemId}/members/${operator.id}`, { role: 'supervisor' });
  await admin.patch(`/ecosystems/${ecosystemId}`, { name: 'Line 4' });

  const { items } = await getBody(admin.get(`/ecosystems/${ecosystemId}/audit-entries?limit=2`));

  expect(items).toMatchObject([
    { action: 'ecosystem_renamed', actorName: 'Maya Okafor', details: { previousName: 'Line 3' } },
    { action: 'member_role_changed', subjectName: 'Jonas Weber', details: { role: 'supervisor' } },
  ]);
});

test('the last page of the log continues at the cursor and has none of its own', async () => {
  const { admin, ecosystemId } = await createEcosystemFixture();
  const path = `/ecosystems/${ecosystemId}/audit-entries?limit=3`;
  const { nextCursor } = await getBody(admin.get(path));

  const lastPage = await getBody(admin.get(`${path}&cursor=${nextCursor}`));

  expect(lastPage).toMatchObject({ items: [{ action: 'ecosystem_created' }], nextCursor: null });
});

test.each(["update audit_entries set subject_name = 'changed'", 'delete from audit_entries'])(
  'the database refuses: %s',
  async (statement) => {
    await createEcosystemFixture();

    await expect(testServer.context.database.execute(statement)).rejects.toThrow(/append-only/);
  },
);
