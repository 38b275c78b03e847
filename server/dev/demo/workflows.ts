import type { ServerContext } from '../../src/context.js';
import type { Queryable } from '../../src/database/database.js';
import type { Media } from '../../src/features/media/schemas.js';
import type { Run } from '../../src/features/workflows/run-schemas.js';
import type { Template } from '../../src/features/workflows/template-schemas.js';
import type { DemoApiClient } from './api-client.js';
import { drawGaugePhoto } from './gauge-photo.js';
import type { DemoPlant } from './plant.js';
import { OIL_CHECK_TEMPLATE_ID } from './template-ids.js';
import { beltTracking, boothFilterChange, dieChange, oilCheck, shiftStart } from './workflow-templates.js';

const MINUTE_MS = 60_000;
const MINUTES_PER_STEP = 4;

type DemoUser = DemoPlant['people']['jonas'];
type DemoAnswer = { value: unknown; comment?: string };

interface DemoRun {
  templateId: string;
  assignee: DemoUser;
  minutesAgo: number;
  asset: string;
  note?: string;
  conversationId?: string;
  /** For the first steps, in order. A run with an answer for every step is completed. */
  answers?: DemoAnswer[];
}

async function seedTemplates({ ecosystems, people: { maya, henrik } }: DemoPlant, database: Queryable) {
  const createDraft = async (content: object, admin = maya, ecosystem = ecosystems.line3) =>
    (await admin.api.post<Template>(`/ecosystems/${ecosystem.id}/workflow-templates`, content)).id;
  const publish = async (id: string, admin = maya) =>
    (await admin.api.post<Template>(`/workflow-templates/${id}/publish`)).id;

  await database.execute('update workflow_templates set id = $2 where id = $1', [
    await createDraft(oilCheck),
    OIL_CHECK_TEMPLATE_ID,
  ]);
  await createDraft(beltTracking);
  await publish(await createDraft(boothFilterChange, henrik, ecosystems.paintShop), henrik);
  return {
    oilCheck: await publish(OIL_CHECK_TEMPLATE_ID),
    shiftStart: await publish(await createDraft(shiftStart)),
    dieChange: await publish(await createDraft(dieChange)),
    quickTask: (
      await database.queryRow<{ id: string }>('select id from workflow_templates where ecosystem_id is null')
    ).id,
  };
}

async function uploadPhoto(api: DemoApiClient, ecosystemId: string): Promise<string> {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(await drawGaugePhoto())]), 'gauge.jpg');
  return (await api.post<Media>(`/media?ecosystemId=${ecosystemId}`, form)).id;
}

/** The API stamps a run with the current time, so its times are moved directly. */
async function seedRun(plant: DemoPlant, database: Queryable, demoRun: DemoRun): Promise<void> {
  const { assignee, minutesAgo, answers = [], ...request } = demoRun;
  const getTime = (stepCount: number) =>
    new Date(Date.now() - (minutesAgo - stepCount * MINUTES_PER_STEP) * MINUTE_MS);
  const { id, steps } = await plant.people.lena.api.post<Run>(
    `/ecosystems/${plant.ecosystems.line3.id}/runs`,
    {
      ...request,
      assigneeId: assignee.userId,
    },
  );
  await database.execute('update workflow_runs set created_at = $2 where id = $1', [id, getTime(0)]);

  const entries = answers.map(
    (answer, index) => [steps[index]?.id ?? '', { ...answer, answeredAt: getTime(index + 1) }] as const,
  );
  await assignee.api.patch(`/runs/${id}`, { answers: Object.fromEntries(entries) });
  if (answers.length === steps.length) await assignee.api.post(`/runs/${id}/complete`);
  await database.execute(
    `update workflow_runs
     set started_at = case when started_at is not null then created_at end,
         finished_at = case when finished_at is not null then $2::timestamptz end
     where id = $1`,
    [id, getTime(steps.length)],
  );
}

function tickItems(step: { items?: string[] } | undefined): DemoAnswer {
  return { value: step?.items };
}

export async function seedWorkflows(plant: DemoPlant, { database }: ServerContext): Promise<void> {
  const { maya, lena, jonas, tomas } = plant.people;
  const templateIds = await seedTemplates(plant, database);
  const photoId = await uploadPhoto(tomas.api, plant.ecosystems.line3.id);

  const runs: DemoRun[] = [
    {
      templateId: templateIds.shiftStart,
      assignee: jonas,
      asset: 'Press-07',
      minutesAgo: 300,
      answers: [tickItems(shiftStart.steps[0]), { value: 6.8 }, { value: 'Yes' }],
    },
    {
      templateId: templateIds.oilCheck,
      assignee: tomas,
      asset: 'Press-07',
      minutesAgo: 21,
      conversationId: plant.bots.press.conversationId,
      answers: [
        { value: true },
        tickItems(oilCheck.steps[1]),
        { value: 12, comment: 'Changed the filter element, now 3 bar.' },
        { value: [photoId] },
        { value: 'Clogged filter' },
      ],
    },
    {
      templateId: templateIds.dieChange,
      assignee: jonas,
      asset: 'Press-04',
      minutesAgo: 35,
      note: 'Die 9, for order 4473.',
      answers: [{ value: true }, tickItems(dieChange.steps[1])],
    },
    {
      templateId: templateIds.quickTask,
      assignee: jonas,
      asset: 'Press-07',
      minutesAgo: 12,
      note: 'Empty the scrap bin under the die',
    },
    {
      templateId: templateIds.quickTask,
      assignee: tomas,
      asset: 'Press-07',
      minutesAgo: 200,
      note: 'Fit the new oil cooler fan from shelf C3',
    },
    {
      templateId: templateIds.shiftStart,
      assignee: lena,
      asset: 'Conveyor 2',
      minutesAgo: 50,
      answers: [tickItems(shiftStart.steps[0])],
    },
    {
      templateId: templateIds.oilCheck,
      assignee: maya,
      asset: 'Press-04',
      minutesAgo: 90,
      note: 'Same filter batch as Press-07.',
    },
  ];
  for (const run of runs) await seedRun(plant, database, run);
}
