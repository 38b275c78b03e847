import { expect, onTestFinished, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { testServer } from '../support/test-server.js';
import {
  CHOICE_STEP,
  createWorkflowFixture,
  finishRun,
  getStatusAndCode,
  patchAnswers,
  READING_STEP,
} from './workflow-fixture.js';

const FLAGGED_ANSWERS = {
  drop: { value: 12, comment: 'Replaced the filter' },
  cause: { value: 'Clogged filter' },
};

async function createAlarmRun(steps?: object[]) {
  const fixture = await createWorkflowFixture(steps);
  const alarm = await fixture.raiseAlarm();
  const run = await fixture.createRun(fixture.operator, { alarmId: alarm.id });
  return {
    ...fixture,
    alarm,
    run,
    getAlarm: (id = alarm.id) => getBody(fixture.operator.get(`/alarms/${id}`)),
  };
}

test("a run from an alarm acknowledges it and takes its asset and its bot's chat", async () => {
  const { bot, run, getAlarm } = await createAlarmRun();

  expect(run).toMatchObject({ asset: 'Press-07', conversationId: bot.conversationId });
  expect(await getAlarm()).toMatchObject({
    state: 'acknowledged',
    acknowledgedByName: 'Jonas Weber',
    runId: run.id,
  });
});

test('of two concurrent runs from an alarm, one is created', async () => {
  const { operator, supervisor, raiseAlarm, postRun } = await createWorkflowFixture();
  const alarm = await raiseAlarm();

  const results = await Promise.all(
    [operator, supervisor].map((user) => getStatusAndCode(postRun(user, { alarmId: alarm.id }))),
  );

  expect(results.sort()).toEqual([
    [201, undefined],
    [409, 'alarm_has_open_run'],
  ]);
});

test('a run from an alarm cannot be a quick task', async () => {
  const { operator, raiseAlarm, getQuickTask, postRun } = await createWorkflowFixture();

  const request = { alarmId: (await raiseAlarm()).id, templateId: (await getQuickTask()).id };

  expect(await getStatusAndCode(postRun(operator, request))).toEqual([400, 'invalid_input']);
});

test('cancelling leaves the alarm open for another run', async () => {
  const { supervisor, alarm, run, createRun } = await createAlarmRun();

  await getBody(supervisor.post(`/runs/${run.id}/cancel`));

  expect(await createRun(supervisor, { alarmId: alarm.id })).toMatchObject({ state: 'assigned' });
});

test('completion resolves the alarm', async () => {
  const { operator, run, getAlarm } = await createAlarmRun();

  await finishRun(operator, run);

  expect(await getAlarm()).toMatchObject({ state: 'resolved', resolution: 'run' });
});

test('completion posts a summary with the flagged step', async () => {
  const { operator, supervisor, run, listSummaries } = await createAlarmRun([READING_STEP, CHOICE_STEP]);

  await finishRun(operator, run, FLAGGED_ANSWERS);

  const [summary] = await listSummaries();
  expect(await getBody(supervisor.get(`/cards/${summary.cardId}`))).toMatchObject({
    runId: run.id,
    fields: [
      { value: 12, unit: 'bar', status: 'critical' },
      { value: 'Clogged filter', status: 'ok' },
    ],
  });
});

test("the alarm's timeline names the run", async () => {
  const { operator, run, getAlarm } = await createAlarmRun();

  await finishRun(operator, run);

  expect((await getAlarm()).timeline.slice(-2)).toMatchObject([
    { kind: 'run_started', run: { id: run.id, name: 'Oil check' } },
    { kind: 'run_completed', run: { id: run.id, name: 'Oil check' } },
  ]);
});

test('concurrent completions post one summary', async () => {
  const { operator, run, listSummaries } = await createAlarmRun();
  await getBody(patchAnswers(operator, run, { drop: { value: 5 } }));

  await Promise.all([1, 2, 3].map(() => getBody(operator.post(`/runs/${run.id}/complete`))));

  expect(await listSummaries()).toHaveLength(1);
});

test('if the summary cannot be stored, the run and the alarm stay open', async () => {
  const { operator, run, getAlarm } = await createAlarmRun();
  await getBody(patchAnswers(operator, run, { drop: { value: 5 } }));
  const { database } = testServer.context;
  await database.execute('alter table messages add constraint no_cards check (card_id is null) not valid');
  onTestFinished(async () => void (await database.execute('alter table messages drop constraint no_cards')));

  const response = await operator.post(`/runs/${run.id}/complete`);

  expect(response.status).toBe(500);
  expect(await getBody(operator.get(`/runs/${run.id}`))).toMatchObject({ state: 'in_progress' });
  expect(await getAlarm()).toMatchObject({ state: 'acknowledged' });
});

test('a run can be completed after its bot has resolved the alarm', async () => {
  const { operator, bot, run, getAlarm } = await createAlarmRun();
  await getBody(bot.post('/bot/alarms', { state: 'resolved' }));

  expect(await finishRun(operator, run)).toMatchObject({ state: 'completed' });
  expect(await getAlarm()).toMatchObject({ resolution: 'bot' });
});

test('a fault that returns after the repair shows what the run found', async () => {
  const { operator, run, raiseAlarm, getAlarm } = await createAlarmRun([READING_STEP, CHOICE_STEP]);
  await finishRun(operator, run, FLAGGED_ANSWERS);

  const recurrence = await raiseAlarm();

  expect(await getAlarm(recurrence.id)).toMatchObject({
    isRecurrence: true,
    previousOccurrence: {
      run: { id: run.id, name: 'Oil check' },
      handledByName: 'Jonas Weber',
      comment: 'Replaced the filter · Clogged filter',
    },
  });
});

test('the summary of a task from a message replies to that message', async () => {
  const { supervisor, operator, bot, createRun, getQuickTask, listSummaries } = await createWorkflowFixture();
  const post = { conversationId: bot.conversationId, clientId: 'leak', body: 'Oil on the floor at bay 2' };
  const message = await getBody(operator.post('/messages', post));
  const run = await createRun(supervisor, {
    templateId: (await getQuickTask()).id,
    sourceMessageId: message.id,
    assigneeId: operator.id,
  });

  await finishRun(operator, run, { task: { value: true } });

  expect(await listSummaries()).toMatchObject([
    { parentId: message.id, cardTitle: 'Oil on the floor at bay 2' },
  ]);
});

test('an operator cannot create a task from a message', async () => {
  const { operator, bot, postRun } = await createWorkflowFixture();
  const message = await getBody(bot.post('/bot/messages', { body: 'Batch ready' }));

  expect(await getStatusAndCode(postRun(operator, { sourceMessageId: message.id }))).toEqual([
    403,
    'forbidden',
  ]);
});

test('an archived topic receives no summary', async () => {
  const { ecosystemId, supervisor, operator, createRun, listSummaries } = await createWorkflowFixture();
  const topic = await getBody(
    supervisor.post(`/ecosystems/${ecosystemId}/conversations`, { kind: 'topic', title: 'Leaks' }),
  );
  const run = await createRun(operator, { conversationId: topic.id });
  await getBody(supervisor.patch(`/conversations/${topic.id}`, { archived: true }));

  await finishRun(operator, run);

  expect(await listSummaries(topic.id)).toEqual([]);
});
