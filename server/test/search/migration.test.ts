import { runner } from 'node-pg-migrate';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { searchAllMessages } from '../../src/features/search/queries.js';
import { createLogger } from '../../src/logger.js';
import { createTestDatabase, dropTestDatabase, getDatabaseUrl } from '../support/databases.js';

/** The migrations up to and including `card-readers`. */
const EARLIER_MIGRATION_COUNT = 14;
const ECOSYSTEM_ID = '5b0c7e0e-3c1f-4f0a-9d55-0c6f1d1f7a01';

const INSERT_HISTORY = `
  insert into users (id, display_name, created_at) values ('lena', 'Lena Brandt', now());
  insert into ecosystems (id, name, deployment, created_by, created_at)
  values ('${ECOSYSTEM_ID}', 'Plant', 'onprem', 'lena', now());
  insert into memberships (ecosystem_id, user_id, role, joined_at) values ('${ECOSYSTEM_ID}', 'lena', 'admin', now());
  insert into conversations (ecosystem_id, kind, title, is_open, created_by, created_at, last_message_at)
  values ('${ECOSYSTEM_ID}', 'topic', 'Safety', true, 'lena', '2025-01-01', '2026-06-01'),
         ('${ECOSYSTEM_ID}', 'chat', 'Early shift', false, 'lena', '2025-01-01', '2025-06-01');
  insert into conversation_users (conversation_id, ecosystem_id, user_id, last_read_at)
  select id, ecosystem_id, 'lena', created_at from conversations;
  insert into messages (conversation_id, sender_type, sender_id, sender_name, client_id, body, created_at)
  select id, 'user', 'lena', 'Lena Brandt', id, 'Leak in ' || title, last_message_at from conversations`;

test('messages from before the word index was partitioned are found', async () => {
  const logger = createLogger('error');
  const databaseName = await createTestDatabase();
  const databaseUrl = getDatabaseUrl(databaseName);
  const database = createDatabase(databaseUrl, logger);
  onTestFinished(() => database.pool.end().then(() => dropTestDatabase(databaseName)));
  await runner({
    databaseUrl,
    dir: 'migrations',
    direction: 'up',
    migrationsTable: 'migrations',
    count: EARLIER_MIGRATION_COUNT,
    log: (message) => logger.debug(message),
  });
  await database.pool.query(INSERT_HISTORY);

  await migrateDatabase(databaseUrl, logger);

  const request = { userId: 'lena', ecosystemId: ECOSYSTEM_ID, text: 'leak', before: null, limit: 20 };
  expect(await searchAllMessages(database, request)).toMatchObject([
    { body: 'Leak in Safety' },
    { body: 'Leak in Early shift' },
  ]);
});
