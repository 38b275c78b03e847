import { runProgram } from '../../src/cli/process.js';
import type { Queryable } from '../../src/database/database.js';
import { startDevServer } from '../dev-server.js';
import { seedAlarms } from './alarms.js';
import { seedCards } from './cards.js';
import { seedConversations } from './conversations.js';
import { createDemoPlant, type DemoPlant } from './plant.js';
import { seedWorkflows } from './workflows.js';

/** The server keeps only hashes, and the simulated machines need the secrets at every start. */
async function storeBotSecrets(database: Queryable, plant: DemoPlant): Promise<void> {
  await database.execute('create schema demo');
  await database.execute('create table demo.bot_secrets (bot_name text primary key, secret text not null)');
  for (const { name, secret } of Object.values(plant.bots)) {
    await database.execute('insert into demo.bot_secrets (bot_name, secret) values ($1, $2)', [name, secret]);
  }
}

/** Fills the empty database at DATABASE_URL with the demo plant. */
runProgram(async () => {
  const server = await startDevServer();
  const plant = await createDemoPlant(server);

  // Cards and alarms link workflow templates, and alarms link cards.
  await seedConversations(plant, server.context);
  await seedWorkflows(plant, server.context);
  await seedCards(plant, server.context);
  await seedAlarms(plant, server.context);

  await storeBotSecrets(server.context.database, plant);
  await server.stop();
});
