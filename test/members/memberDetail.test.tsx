import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressText } from '../screenSteps';
import { createUser, ErrorResponse, renderScreen, server } from '../support';
import { ana, jonas, maya, serveMembers } from './memberSteps';

const MEMBER_ROUTE = '/ecosystems/:id/members/:userId';

async function renderMember({ userId }: { userId: string }, user = createUser()) {
  serveMembers();
  await renderScreen('MemberDetail', { userId }, { role: 'admin', user });
}

test('a chosen role is saved and shown', async () => {
  server.handle(`PATCH ${MEMBER_ROUTE}`, ({ body }) => ({ ...jonas, ...body }));
  await renderMember(jonas);

  await pressText('Role');
  await pressText('Supervisor');

  await waitFor(() => expect(screen.getByRole('button', { name: /Role/ })).toHaveTextContent(/Supervisor/));
});

test('an emptied profile is cleared', async () => {
  server.handle(`PATCH ${MEMBER_ROUTE}`, ({ body }) => ({ ...jonas, ...body }));
  await renderMember(jonas);

  await pressText('Profile');
  await enterText('Job profile (optional)', '  ');
  await pressText('Save');

  expect(await screen.findByText('None')).toBeOnTheScreen();
});

test('the last admin who tries to leave is told why not', async () => {
  server.handle(`DELETE ${MEMBER_ROUTE}`, new ErrorResponse(409, 'last_admin'));
  await renderMember(maya);

  await pressText('Leave ecosystem');
  await pressText('Leave');

  expect(await screen.findByText('An ecosystem needs at least one admin')).toBeOnTheScreen();
});

test('a removed member is gone from the list', async () => {
  server.handle(`DELETE ${MEMBER_ROUTE}`, jonas);
  await renderMember(jonas);

  await pressText('Remove member');
  await pressText('Remove');

  expect(await screen.findByText('Ana Ruíz')).toBeOnTheScreen();
  expect(screen.queryByText('Jonas Weber')).toBeNull();
});

test('a reissued code is shown', async () => {
  server.handle(`POST ${MEMBER_ROUTE}/reissue-invite`, { inviteCode: 'ABCD-EFGH-JKMN' });
  await renderMember(ana);

  await pressText('New invite code');
  await pressText('Issue code');

  expect(await screen.findByText('ABCD-EFGH-JKMN')).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])('with isServerAdmin %s, "Reset password" is offered %i times', async (isServerAdmin, rowCount) => {
  await renderMember(jonas, createUser({ isServerAdmin }));

  await screen.findByText('Role');

  expect(screen.queryAllByText('Reset password')).toHaveLength(rowCount);
});
