import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressText } from '../screenSteps';
import { createUser, ErrorResponse, renderScreen, server } from '../support';

const getWarningSwitch = () => screen.getByRole('switch', { name: /Warnings/ });

test('the switch of critical alarms is locked on', async () => {
  await renderScreen('Settings');

  const criticalSwitch = await screen.findByRole('switch', { name: /Critical/ });

  expect(criticalSwitch).toBeChecked();
  expect(criticalSwitch).toBeDisabled();
});

test('turning warnings off sends only that setting', async () => {
  server.handle(
    'PATCH /me',
    createUser({ notificationSettings: { warning: false, info: true, messages: true } }),
  );
  await renderScreen('Settings');

  fireEvent.press(getWarningSwitch());

  await waitFor(() => expect(server.getRequests('PATCH /me')).toHaveLength(1));
  expect(server.getRequests('PATCH /me')[0]?.body).toEqual({ notificationSettings: { warning: false } });
  expect(getWarningSwitch()).not.toBeChecked();
});

test('a switch that could not be saved goes back and says why', async () => {
  server.handle('PATCH /me', new ErrorResponse(503, 'database_unavailable'));
  await renderScreen('Settings');

  fireEvent.press(getWarningSwitch());

  expect(await screen.findByText(/^The server is temporarily unavailable/)).toBeOnTheScreen();
  await waitFor(() => expect(getWarningSwitch()).toBeChecked());
});

test.each([
  ['The test alarm is on its way.', undefined],
  [
    'This server sends no notifications. Ask your admin to set them up.',
    new ErrorResponse(409, 'push_unavailable'),
  ],
])('a test alarm reports "%s"', async (text, response) => {
  server.handle('POST /me/test-alarm', response);
  await renderScreen('Settings');

  await pressText('Send me a test alarm');

  expect(await screen.findByText(text)).toBeOnTheScreen();
});
