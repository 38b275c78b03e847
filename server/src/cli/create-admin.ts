import { parseArgs } from 'node:util';
import { createServerAdmin } from '../features/accounts/invites.js';
import { displayNameSchema, newUserIdSchema } from '../features/accounts/schemas.js';
import { parseInput } from '../http/validation.js';
import { runCommand } from './process.js';

runCommand(async (context) => {
  const { values } = parseArgs({ options: { 'user-id': { type: 'string' }, name: { type: 'string' } } });
  const userId = parseInput(newUserIdSchema, values['user-id'], '--user-id');
  const displayName = parseInput(displayNameSchema, values.name, '--name');

  const inviteCode = await createServerAdmin(context, { userId, displayName });

  console.log(`Created the server admin ${userId}. In the app, choose "I have an invite code".`);
  console.log(`Invite code: ${inviteCode}`);
});
