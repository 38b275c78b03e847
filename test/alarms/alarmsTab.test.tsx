import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { ErrorResponse, goOffline, goOnline, renderInboxTab, server } from '../support';
import { ACKNOWLEDGED, createAlarm, RESOLVED, serveAlarmLists } from './alarmFactories';

async function renderOpenAlarm() {
  serveAlarmLists({ open: [createAlarm()] });
  await renderInboxTab('Alarms');
  return screen.findByRole('button', { name: /^Acknowledge Press-07/ });
}

test('an acknowledgement is shown only once the server has confirmed it', async () => {
  let confirm = (_alarm: object) => {};
  server.handle('POST /alarms/:id/ack', () => new Promise((resolve) => (confirm = resolve)));
  await userEvent.press(await renderOpenAlarm());
  await waitFor(() => expect(server.getRequests('POST /alarms/:id/ack')).toHaveLength(1));
  expect(screen.queryByText(/Acknowledged by/)).toBeNull();

  confirm(createAlarm(ACKNOWLEDGED));

  expect(await screen.findByText('Acknowledged by Jonas Weber')).toBeOnTheScreen();
});

test('offline, acknowledging is refused and never queued', async () => {
  server.handle('POST /alarms/:id/ack', createAlarm(ACKNOWLEDGED));
  const button = await renderOpenAlarm();
  await goOffline();

  await userEvent.press(button);

  expect(await screen.findByText('Offline – cannot acknowledge')).toBeOnTheScreen();
  await goOnline();
  expect(server.getRequests('POST /alarms/:id/ack')).toEqual([]);
});

test('acknowledging from a stale screen says "Already resolved" and refreshes the list', async () => {
  server.handle('POST /alarms/:id/ack', new ErrorResponse(409, 'alarm_resolved'));
  const button = await renderOpenAlarm();
  serveAlarmLists({});

  await userEvent.press(button);

  expect(await screen.findByText('Already resolved')).toBeOnTheScreen();
  expect(await screen.findByText('No active alarms')).toBeOnTheScreen();
});

test('a second person sees who acknowledged the alarm', async () => {
  const details = { acknowledgedByName: 'Lena Brandt' };
  server.handle('POST /alarms/:id/ack', new ErrorResponse(409, 'alarm_already_acknowledged', details));

  await userEvent.press(await renderOpenAlarm());

  expect(await screen.findByText('Already acknowledged by Lena Brandt')).toBeOnTheScreen();
});

test('an admin without bots is offered to register one', async () => {
  server.handle('GET /ecosystems/:id/bots', { items: [] });

  await renderInboxTab('Alarms', { role: 'admin' });

  expect(await screen.findByRole('button', { name: 'Register bot' })).toBeOnTheScreen();
});

test('"No active alarms" is hidden while offline', async () => {
  await renderInboxTab('Alarms');
  await screen.findByText('No active alarms');

  await goOffline();

  expect(screen.queryByText('No active alarms')).toBeNull();
  expect(screen.getByText('Cannot check for alarms')).toBeOnTheScreen();
});

test('a late, older event does not bring a resolved alarm back', async () => {
  await renderOpenAlarm();

  server.emit('alarm:update', createAlarm(RESOLVED));
  server.emit('alarm:update', createAlarm(ACKNOWLEDGED));
  server.emit('alarm:new', createAlarm({ id: 'alarm-2', asset: 'Oven', severity: 'info' }));

  await screen.findByText('Oven');
  expect(screen.getAllByTestId('alarm-card')).toHaveLength(1);
});

test('a new alarm enters the list only after the touch has ended', async () => {
  await renderOpenAlarm();
  fireEvent(screen.getByTestId('alarm-list'), 'touchStart');

  server.emit('alarm:new', createAlarm({ id: 'alarm-2', asset: 'Oven' }));
  await screen.findByText('Open 2');
  expect(screen.queryByText('Oven')).toBeNull();

  fireEvent(screen.getByTestId('alarm-list'), 'touchEnd');
  expect(await screen.findByText('Oven')).toBeOnTheScreen();
});

test('history marks an alarm that cleared unacknowledged', async () => {
  serveAlarmLists({ history: [createAlarm(RESOLVED)] });
  await renderInboxTab('Alarms');

  await userEvent.press(screen.getByRole('tab', { name: 'History' }));

  expect(await screen.findByText('Cleared unacknowledged after 12 min')).toBeOnTheScreen();
});

test('the heartbeat warning has a title in words', async () => {
  serveAlarmLists({ open: [createAlarm({ severity: 'warning', code: 'heartbeat_timeout', title: null })] });

  await renderInboxTab('Alarms');

  expect(await screen.findByText('The bot has stopped reporting')).toBeOnTheScreen();
});
