import { fireEvent, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';

import {
  createUser,
  ErrorResponse,
  handleSessionRoutes,
  launchApp,
  renderApp,
  server,
  services,
  waitUntilLive,
  changeAppState,
} from '../support';
import { signIn } from './signInSteps';

function acceptSignIn() {
  handleSessionRoutes();
  server.handle('POST /auth/login', { token: 'new-token', user: createUser() });
}

test('a successful sign-in leads to the ecosystem picker', async () => {
  acceptSignIn();
  await launchApp();

  await signIn({ userId: ' m.okafor ', password: 'correct horse' });

  expect(await screen.findByText('Line 3')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/login')[0]?.body).toMatchObject({
    userId: 'm.okafor',
    password: 'correct horse',
  });
  expect(server.getRequests('GET /ecosystems')[0]?.headers.authorization).toBe('Bearer new-token');
});

test.each([401, 403])('status %i shows "Sign-in failed" and keeps the input', async (status) => {
  server.handle('POST /auth/login', new ErrorResponse(status, 'sign_in_failed'));
  await launchApp();

  await signIn();

  expect(await screen.findByText('Sign-in failed')).toBeOnTheScreen();
  expect(screen.getByLabelText('User ID')).toHaveDisplayValue('m.okafor');
});

test('a failed connection shows "Server not reachable" with a hint about the network', async () => {
  server.goOffline();
  await launchApp();

  await signIn();

  expect(await screen.findByText('Server not reachable')).toBeOnTheScreen();
  expect(screen.getByText('Check the address and your network.')).toBeOnTheScreen();
});

test.each([
  [
    'Android',
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
  ],
  ['iOS in German', 'Das Zertifikat für diesen Server ist ungültig.'],
])(
  'a certificate that %s refuses shows "Server not reachable" with a hint about it',
  async (_, responseText) => {
    await launchApp();
    const failure = new AxiosError('Network Error', AxiosError.ERR_NETWORK, undefined, { responseText });
    jest.spyOn(axios, 'request').mockRejectedValueOnce(failure);

    await signIn();

    expect(await screen.findByText('Server not reachable')).toBeOnTheScreen();
    expect(screen.getByText(/does not trust the server's certificate/)).toBeOnTheScreen();
  },
);

test('another web server at the address signs nobody in', async () => {
  server.handle('POST /auth/login', { welcome: 'Guest Wi-Fi' });
  await launchApp();

  await signIn();

  expect(await screen.findByText(/No Shiftwire server answers/)).toBeOnTheScreen();
});

test('an address without https is rejected before the password is sent', async () => {
  acceptSignIn();
  await launchApp();

  await signIn({ serverAddress: 'http://plant.example' });

  expect(await screen.findByText('The address must start with https://')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/login')).toEqual([]);
});

test('an address with spaces, capitals, a port and a sub-path serves requests and the socket', async () => {
  server.state.basePath = '/shiftwire';
  acceptSignIn();
  await launchApp();

  await signIn({ serverAddress: ' HTTPS://Plant.example:8443/shiftwire/ ' });

  await waitUntilLive();
  expect(await screen.findByText('Line 3')).toBeOnTheScreen();
  expect(services.resolveServerOrigin).toHaveBeenLastCalledWith('https://plant.example:8443');
});

test('a 401 returns to sign-in and says why', async () => {
  await renderApp();
  server.handle('GET /me', new ErrorResponse(401, 'unauthorized'));

  await changeAppState('active');

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});

async function submitInviteCode(password: string) {
  fireEvent.changeText(await screen.findByLabelText('User ID'), 'j.weber');
  fireEvent.press(screen.getByRole('button', { name: 'I have an invite code' }));
  fireEvent.changeText(await screen.findByLabelText('Invite code'), ' ABCD-EFGH ');
  fireEvent.changeText(screen.getByLabelText('Choose a password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Activate account' }));
}

test('an invite code activates the account with the user ID typed before', async () => {
  handleSessionRoutes();
  server.handle('POST /auth/accept-invite', { token: 'new-token', user: createUser() });
  await launchApp();

  await submitInviteCode('correct horse');

  expect(await screen.findByText('Line 3')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/accept-invite')[0]?.body).toMatchObject({
    userId: 'j.weber',
    inviteCode: 'ABCD-EFGH',
    password: 'correct horse',
  });
});

test('a refused invite code says how to get a new one', async () => {
  server.handle('POST /auth/accept-invite', new ErrorResponse(401, 'invite_code_invalid'));
  await launchApp();

  await submitInviteCode('correct horse');

  expect(await screen.findByText(/your admin can issue a new one/)).toBeOnTheScreen();
});
