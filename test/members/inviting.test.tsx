import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import { enterText, pressText } from '../screenSteps';
import { ErrorResponse, renderScreen, server, SERVER_ADDRESS } from '../support';
import { ana, jonas } from './memberSteps';

const LOOK_UP_ROUTE = 'GET /ecosystems/:id/invitee';
const INVITE_ROUTE = 'POST /ecosystems/:id/members';

async function submitInvite(userId: string) {
  await renderScreen('InviteMember', undefined, { role: 'admin' });
  await enterText('User ID or e-mail', userId);
  await pressText('Invite');
}

test("a new account's code is shared together with the server address and user ID", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  server.handle(LOOK_UP_ROUTE, { userId: ana.userId, displayName: null });
  server.handle(INVITE_ROUTE, { member: ana, inviteCode: 'ABCD-EFGH-JKMN' });
  await submitInvite(' A.Ruiz ');

  await pressText('Share');

  const details = `Server: ${SERVER_ADDRESS}\nUser ID: a.ruiz\nInvite code: ABCD-EFGH-JKMN`;
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(details) }));
});

test('the system back action asks before the code is dropped', async () => {
  server.handle(LOOK_UP_ROUTE, { userId: ana.userId, displayName: null });
  server.handle(INVITE_ROUTE, { member: ana, inviteCode: 'ABCD-EFGH-JKMN' });
  await submitInvite('a.ruiz');
  await screen.findByText('ABCD-EFGH-JKMN');

  await act(async () => navigationRef.goBack());

  expect(await screen.findByText('Leave without the code?')).toBeOnTheScreen();
});

test('the close button asks before the code is dropped', async () => {
  server.handle(LOOK_UP_ROUTE, { userId: ana.userId, displayName: null });
  server.handle(INVITE_ROUTE, { member: ana, inviteCode: 'ABCD-EFGH-JKMN' });
  await submitInvite('a.ruiz');
  await screen.findByText('ABCD-EFGH-JKMN');

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Close' })));

  expect(await screen.findByText('Leave without the code?')).toBeOnTheScreen();
});

test('an existing account is added only after its name was shown', async () => {
  server.handle(LOOK_UP_ROUTE, { userId: jonas.userId, displayName: jonas.displayName });
  server.handle(INVITE_ROUTE, { member: jonas, inviteCode: null });
  await submitInvite('j.weber');
  await screen.findByText('Jonas Weber');
  expect(server.getRequests(INVITE_ROUTE)).toEqual([]);

  await pressText('Add');

  expect(await screen.findByText('Jonas Weber is now a member.')).toBeOnTheScreen();
});

test('a user ID with a space is refused before any request', async () => {
  await submitInvite('Ana Ruiz');

  expect(await screen.findByText(/^Use letters and digits without spaces/)).toBeOnTheScreen();
  expect(server.getRequests(LOOK_UP_ROUTE)).toEqual([]);
});

test('a refusal is shown and keeps the typed user ID', async () => {
  server.handle(LOOK_UP_ROUTE, new ErrorResponse(409, 'already_member'));

  await submitInvite('j.weber');

  expect(await screen.findByText('This person is already a member.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('j.weber')).toBeOnTheScreen();
});
