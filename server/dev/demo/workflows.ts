import type { Queryable } from '../../src/database/database.js';
import type { Run } from '../../src/features/workflows/run-schemas.js';
import type { Template } from '../../src/features/workflows/template-schemas.js';
import type { DemoEvent } from './events.js';
import { uploadPhoto } from './photos.js';
import type { DemoPlant } from './plant.js';
import { type RunScript, runScripts, type ScriptAnswer, type TemplateKey } from './run-scripts.js';
import { addMinutes } from './shift-clock.js';
import { OIL_CHECK_TEMPLATE_ID } from './template-ids.js';
import {
  beltTracking,
  boothFilterChange,
  dailyInspection,
  dieChange,
  oilCheck,
} from './workflow-templates.js';

type TemplateIds = Record<TemplateKey, string>;

export async function createWorkflowTemplates(
  { ecosystems, people: { maya, henrik } }: DemoPlant,
  database: Queryable,
): Promise<TemplateIds> {
  const createDraft = async (content: object, admin = maya, ecosystem = ecosystems.line3) =>
    (await admin.api.post<Template>(`/ecosystems/${ecosystem.id}/workflow-templates`, content)).id;
  const publishDraft = async (id: string, admin = maya) =>
    (await admin.api.post<Template>(`/workflow-templates/${id}/publish`)).id;

  await database.execute('update workflow_templates set id = $2 where id = $1', [
    await createDraft(oilCheck),
    OIL_CHECK_TEMPLATE_ID,
  ]);
  await createDraft(beltTracking);
  const boothDraftId = await createDraft(boothFilterChange, henrik, ecosystems.paintShop);
  return {
    oilCheck: await publishDraft(OIL_CHECK_TEMPLATE_ID),
    dailyInspection: await publishDraft(await createDraft(dailyInspection)),
    dieChange: await publishDraft(await createDraft(dieChange)),
    boothFilterChange: await publishDraft(boothDraftId, henrik),
    quickTask: await queryId(database, 'select id from workflow_templates where ecosystem_id is null'),
  };
}

async function queryId(database: Queryable, sql: string, ...values: string[]): Promise<string> {
  return (await database.queryRow<{ id: string }>(sql, values)).id;
}

function createScriptEvents(
  plant: DemoPlant,
  database: Queryable,
  templateIds: TemplateIds,
  script: RunScript,
): DemoEvent[] {
  const { time, asset, note, alarmBot, sourceMessageBody, answers = [], minutesPerStep = 4 } = script;
  const ecosystemId = plant.ecosystems[script.ecosystem ?? 'line3'].id;
  const { api, userId } = plant.people[script.assignee];
  let run: Run;

  async function createRun(): Promise<void> {
    const openAlarmSql = 'select id from alarms where bot_id = $1 and resolved_at is null';
    const messageSql = 'select id from messages where body = $1';
    run = await plant.people[script.creator].api.post<Run>(`/ecosystems/${ecosystemId}/runs`, {
      templateId: templateIds[script.template],
      assigneeId: userId,
      asset,
      note,
      alarmId: alarmBot && (await queryId(database, openAlarmSql, plant.bots[alarmBot].id)),
      sourceMessageId: sourceMessageBody && (await queryId(database, messageSql, sourceMessageBody)),
    });
    if (answers.length > 0) await api.post(`/runs/${run.id}/start`);
  }

  async function answerStep(stepIndex: number, answer: ScriptAnswer): Promise<void> {
    const step = run.steps[stepIndex];
    if (!step) throw new Error(`template "${script.template}" has no step at index ${stepIndex}`);
    const stepAnswer =
      'photo' in answer
        ? { value: [await uploadPhoto(api, ecosystemId, answer.photo)] }
        : { ...answer, value: step.type === 'checklist' ? step.items : answer.value };
    await api.patch(`/runs/${run.id}`, { answers: { [step.id]: stepAnswer } });
    if (stepIndex === run.steps.length - 1) await api.post(`/runs/${run.id}/complete`);
  }

  const answerEvents = answers.map((answer, index) => ({
    time: addMinutes(time, (index + 1) * minutesPerStep),
    run: () => answerStep(index, answer),
  }));
  return [{ time, run: createRun }, ...answerEvents];
}

export function createRunEvents(
  plant: DemoPlant,
  database: Queryable,
  templateIds: TemplateIds,
): DemoEvent[] {
  return runScripts.flatMap((script) => createScriptEvents(plant, database, templateIds, script));
}
