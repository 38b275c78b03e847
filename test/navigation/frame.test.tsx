import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createEcosystem, createMember, renderApp, renderInboxTab, renderScreen, server } from '../support';

jest.mock('../../src/navigation/areas', () => ({ areas: [jest.requireActual('./sampleArea').sampleArea] }));

function openDrawer() {
  fireEvent.press(screen.getByRole('button', { name: 'Open menu' }));
}

// The drawer reveals itself through animated props, which do not reach the test renderer.
function queryDrawerEntry(name: string) {
  return screen.queryByText(name, { includeHiddenElements: true });
}

test('the Inbox tabs are Chats, Topics, Tasks and Alarms, with their counts', async () => {
  await renderApp();

  const labels = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);

  expect(labels).toEqual(['Chats, 5', 'Topics', 'Tasks, 120', 'Alarms, 3']);
});

test('the alarm strip shows on the Chats tab', async () => {
  await renderInboxTab('Chats');

  expect(screen.getByText('Alarm strip')).toBeOnTheScreen();
});

test('the alarm strip is hidden on the Alarms tab', async () => {
  await renderInboxTab('Alarms');

  expect(screen.getByText('Alarm list')).toBeOnTheScreen();
  expect(screen.queryByText('Alarm strip')).toBeNull();
});

test('the drawer hides admin entries from a supervisor', async () => {
  await renderApp({ role: 'supervisor' });

  openDrawer();

  expect(queryDrawerEntry('Alarm report')).not.toBeNull();
  expect(queryDrawerEntry('Bots')).toBeNull();
});

test('a drawer entry opens its screen', async () => {
  await renderApp({ role: 'admin' });
  openDrawer();

  fireEvent.press(queryDrawerEntry('Bots')!);

  expect(await screen.findByText('Unsaved form')).toBeOnTheScreen();
});

test('an open admin screen is replaced when the user is demoted', async () => {
  await renderScreen('Bots', undefined, { role: 'admin' });
  server.handle('GET /ecosystems', { items: [createEcosystem({ role: 'operator' })] });

  server.emit('membership:update', { ...createMember({ role: 'operator' }), isRemoved: false });

  await waitFor(() => expect(screen.queryByText('Unsaved form')).toBeNull());
});

test('a screen with unsaved input is left only after a confirmation', async () => {
  await renderScreen('Bots', undefined, { role: 'admin' });

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
});
