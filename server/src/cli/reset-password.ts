import { parseArgs } from 'node:util';
import { resetPassword } from '../features/accounts/password-service.js';
import { userIdSchema } from '../features/accounts/schemas.js';
import { parseInput } from '../http/validation.js';
import { runCommand } from './process.js';

runCommand(async (context) => {
  const { values } = parseArgs({ options: { 'user-id': { type: 'string' } } });
  const userId = parseInput(userIdSchema, values['user-id'], '--user-id');

  const { inviteCode } = await resetPassword(context, userId, null);

  console.log(`Ended the sign-ins of ${userId}. In the app, choose "I have an invite code".`);
  console.log(`Invite code: ${inviteCode}`);
});
