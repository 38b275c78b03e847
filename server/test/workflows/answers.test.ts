import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { addMember } from '../support/fixtures.js';
import { uploadImage } from '../support/media.js';
import { advanceTime, HOUR_MS, MINUTE_MS } from '../support/time.js';
import {
  CHECKLIST_STEP,
  CHOICE_STEP,
  createWorkflowFixture,
  finishRun,
  getStatusAndCode,
  patchAnswers,
  PHOTO_STEP,
  READING_STEP,
} from './workflow-fixture.js';

test.each([
  ['the minimum', READING_STEP, { value: 0 }, 200],
  ['the maximum', READING_STEP, { value: 10 }, 200],
  ['a value above the range', READING_STEP, { value: 12 }, 400],
  ['a value below the range with a blank comment', READING_STEP, { value: -0.5, comment: ' \n' }, 400],
  ['a value above the range with a comment', READING_STEP, { value: 12, comment: 'Clogged' }, 200],
  ['a partly ticked checklist', CHECKLIST_STEP, { value: ['Fan turns', 'Fan turns'] }, 400],
  ['a ticked checklist', CHECKLIST_STEP, { value: ['Fins clean', 'Fan turns'] }, 200],
  ['no photo', PHOTO_STEP, { value: [] }, 400],
  ['no choice', CHOICE_STEP, { value: null }, 400],
  [
    'an unconfirmed instruction',
    { id: 'lock', type: 'instruction', label: 'Lock out' },
    { value: false },
    400,
  ],
])('completing with %s', async (_title, step, answer, expectedStatus) => {
  const { operator, createRun } = await createWorkflowFixture([step]);
  const run = await createRun();
  await getBody(patchAnswers(operator, run, { [step.id]: answer }));

  const response = await operator.post(`/runs/${run.id}/complete`);

  expect(response.status).toBe(expectedStatus);
});

test.each([
  ['text for a reading', { drop: { value: 'high' } }],
  ['an unknown option', { cause: { value: 'Gremlins' } }],
  ['a malformed media ID', { filter: { value: ['photo.jpg'] } }],
  ['an unknown step', { other: { value: true } }],
])('%s is invalid', async (_title, answers) => {
  const { operator, createRun } = await createWorkflowFixture([READING_STEP, CHOICE_STEP, PHOTO_STEP]);

  expect(await getStatusAndCode(patchAnswers(operator, await createRun(), answers))).toEqual([
    400,
    'invalid_input',
  ]);
});

test('an answer given offline records its author and its own time', async () => {
  const { operator, createRun } = await createWorkflowFixture();
  const run = await createRun();
  const answeredAt = new Date(Date.now() + MINUTE_MS).toISOString();
  advanceTime(HOUR_MS);

  const { answers } = await getBody(patchAnswers(operator, run, { drop: { value: 5, answeredAt } }));

  expect(answers.drop).toMatchObject({ answeredByName: 'Jonas Weber', answeredAt });
});

test('an offline answer does not replace a newer one from another phone', async () => {
  const { operator, createRun } = await createWorkflowFixture();
  const run = await createRun();
  const answeredAt = new Date(Date.now() + MINUTE_MS).toISOString();
  advanceTime(HOUR_MS);
  await getBody(patchAnswers(operator, run, { drop: { value: 8 } }));

  const saved = await getBody(patchAnswers(operator, run, { drop: { value: 5, answeredAt } }));

  expect(saved).toMatchObject({ answers: { drop: { value: 8 } }, lateAnswers: [{ value: 5 }] });
});

test('a run that was opened offline starts no later than its first answer', async () => {
  const { operator, createRun } = await createWorkflowFixture();
  const run = await createRun();
  const answeredAt = new Date(Date.now() + MINUTE_MS).toISOString();
  advanceTime(HOUR_MS);
  await getBody(operator.post(`/runs/${run.id}/start`));

  const { startedAt } = await getBody(patchAnswers(operator, run, { drop: { value: 5, answeredAt } }));

  expect(startedAt).toBe(answeredAt);
});

test('an answer cannot predate its run', async () => {
  const { operator, createRun } = await createWorkflowFixture();
  const run = await createRun();

  const { answers } = await getBody(
    patchAnswers(operator, run, { drop: { value: 5, answeredAt: '2001-01-01T00:00:00Z' } }),
  );

  expect(answers.drop.answeredAt).toBe(run.createdAt);
});

test('a supervisor can neither start nor answer the run of another member', async () => {
  const { supervisor, createRun } = await createWorkflowFixture();
  const run = await createRun();

  expect(await getStatusAndCode(supervisor.post(`/runs/${run.id}/start`))).toEqual([403, 'run_not_assignee']);
  expect(await getStatusAndCode(patchAnswers(supervisor, run, { drop: { value: 5 } }))).toEqual([
    403,
    'run_not_assignee',
  ]);
});

test('only the readers of a run can download its photos', async () => {
  const { ecosystemId, admin, supervisor, operator, createRun } = await createWorkflowFixture([PHOTO_STEP]);
  const otherUser = await addMember(admin, ecosystemId, 'operator');
  const photo = await uploadImage(operator, ecosystemId);

  await getBody(patchAnswers(operator, await createRun(), { filter: { value: [photo.id] } }));

  expect((await supervisor.get(photo.url)).status).toBe(200);
  expect((await otherUser.get(photo.url)).status).toBe(404);
});

test("a new assignee can add to the former assignee's photos", async () => {
  const { ecosystemId, supervisor, operator, createRun } = await createWorkflowFixture([PHOTO_STEP]);
  const run = await createRun();
  const [first, second] = [
    await uploadImage(operator, ecosystemId),
    await uploadImage(supervisor, ecosystemId),
  ];
  await getBody(patchAnswers(operator, run, { filter: { value: [first.id] } }));
  await getBody(supervisor.post(`/runs/${run.id}/reassign`, { assigneeId: supervisor.id }));

  const { answers } = await finishRun(supervisor, run, { filter: { value: [first.id, second.id] } });

  expect(answers.filter.photos).toEqual([first, second]);
});

test.each([
  ['cancel', 'run_cancelled'],
  ['reassign', 'run_not_assignee'],
])('after a %s, late answers are kept and complete nothing', async (action, expectedCode) => {
  const { supervisor, operator, createRun } = await createWorkflowFixture();
  const run = await createRun();
  await getBody(supervisor.post(`/runs/${run.id}/${action}`, { assigneeId: supervisor.id }));

  const updated = await getBody(patchAnswers(operator, run, { drop: { value: 5 } }));

  expect(updated.answers).toEqual({});
  expect(updated.lateAnswers).toMatchObject([{ stepId: 'drop', value: 5, answeredByName: 'Jonas Weber' }]);
  expect((await operator.post(`/runs/${run.id}/complete`)).body.error.code).toBe(expectedCode);
});

test('answers that are sent again after completion change nothing', async () => {
  const { operator, createRun } = await createWorkflowFixture();
  const completed = await finishRun(operator, await createRun());

  expect(await getBody(patchAnswers(operator, completed, { drop: { value: 5 } }))).toEqual(completed);
});
