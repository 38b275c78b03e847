import { runProgram } from '../../src/cli/process.js';
import type { Queryable } from '../../src/database/database.js';
import { startDevServer } from '../dev-server.js';
import { createAlarmEvents } from './alarms.js';
import { createCardTemplates } from './card-templates.js';
import { createConversations, setReadMarks } from './conversations.js';
import { replayEvents, startMockClock } from './events.js';
import { createDemoPlant, type DemoPlant } from './plant.js';
import { getShiftTime } from './shift-clock.js';
import { createRunEvents, createWorkflowTemplates } from './workflows.js';

/** The server keeps only hashes, and the simulated machines need the secrets at every start. */
async function storeBotSecrets(database: Queryable, plant: DemoPlant): Promise<void> {
  await database.execute('create schema demo');
  await database.execute('create table demo.bot_secrets (bot_name text primary key, secret text not null)');
  for (const { name, secret } of Object.values(plant.bots)) {
    await database.execute('insert into demo.bot_secrets (bot_name, secret) values ($1, $2)', [name, secret]);
  }
}

/** Without a push token, a member is listed as not reachable. */
async function registerPhones(plant: DemoPlant): Promise<void> {
  for (const { userId, api } of Object.values(plant.people)) {
    await api.put('/me/device', { pushToken: `demo-phone-${userId.replace('.', '-')}`, platform: 'android' });
  }
}

/** Fills the empty database at DATABASE_URL with the demo plant and its last week. */
runProgram(async () => {
  const server = await startDevServer();
  const { context } = server;

  startMockClock(getShiftTime(8, 60));
  const plant = await createDemoPlant(server);
  await createCardTemplates(plant);
  const templateIds = await createWorkflowTemplates(plant, context.database);
  const messageEvents = await createConversations(plant);
  await replayEvents([
    ...messageEvents,
    ...createAlarmEvents(plant, context),
    ...createRunEvents(plant, context.database, templateIds),
  ]);

  await setReadMarks(context.database);
  await registerPhones(plant);
  await storeBotSecrets(context.database, plant);
  await server.stop();
});
