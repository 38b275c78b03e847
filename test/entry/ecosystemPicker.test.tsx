import { fireEvent, screen } from '@testing-library/react-native';

import { createEcosystem, createMember, createUser, ErrorResponse, renderApp, server } from '../support';

const EMPTY_TEXT = 'No ecosystems yet – ask an admin for an invite, or create one';
const admin = createUser({ isServerAdmin: true, canCreateEcosystem: true });

async function submitEcosystemName(name: string) {
  fireEvent.press(screen.getByRole('button', { name: 'New ecosystem' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Create' }));
}

test('a user without ecosystems who is no admin cannot create one', async () => {
  await renderApp({ ecosystems: [] });

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New ecosystem' })).toBeNull();
});

test('a created ecosystem appears with the role admin', async () => {
  server.handle('POST /ecosystems', ({ body }) => createEcosystem({ name: body.name, role: 'admin' }));
  await renderApp({ user: admin, ecosystems: [] });

  await submitEcosystemName('  Line 3 ');

  expect(await screen.findByRole('button', { name: 'Line 3, Admin' })).toBeOnTheScreen();
});

test.each(['L3', '  L3  ', 'x'.repeat(61)])('the name "%s" is refused for its length', async (name) => {
  await renderApp({ user: admin, ecosystems: [] });

  await submitEcosystemName(name);

  expect(await screen.findByText('Use 3 to 60 characters.')).toBeOnTheScreen();
});

test('a failed creation keeps the typed name', async () => {
  server.handle('POST /ecosystems', new ErrorResponse(503, 'database_unavailable'));
  await renderApp({ user: admin, ecosystems: [] });

  await submitEcosystemName('Line 3');

  expect(await screen.findByText(/temporarily unavailable/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Line 3');
});

test('an ecosystem shows its role, critical alarms and unread messages', async () => {
  await renderApp({
    ecosystems: [createEcosystem({ criticalAlarmCount: 1, unreadCount: 5 })],
    selectedEcosystemId: null,
  });

  expect(
    await screen.findByRole('button', { name: 'Line 3, Operator, 1 critical alarm, 5 unread messages' }),
  ).toBeOnTheScreen();
});

test('tapping an ecosystem opens its Inbox', async () => {
  await renderApp({ selectedEcosystemId: null });

  fireEvent.press(await screen.findByText('Line 3'));

  expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
});

test('an ecosystem that the user is added to appears without a refresh', async () => {
  await renderApp({ ecosystems: [] });
  server.handle('GET /ecosystems', { items: [createEcosystem()] });

  server.emit('membership:update', { ...createMember(), isRemoved: false });

  expect(await screen.findByText('Line 3')).toBeOnTheScreen();
});

test('a removed member returns to the picker and is told why', async () => {
  await renderApp();
  server.handle('GET /ecosystems', { items: [] });

  server.emit('membership:update', { ...createMember(), isRemoved: true });

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  expect(await screen.findByText('You are no longer a member of that ecosystem.')).toBeOnTheScreen();
});
