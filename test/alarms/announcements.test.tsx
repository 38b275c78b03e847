import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  CREATED_AT,
  createUser,
  ECOSYSTEM_ID,
  goOffline,
  goOnline,
  renderScreen,
  server,
  services,
  type SessionOptions,
} from '../support';
import { ACKNOWLEDGED, createAlarm, createAlarmDetail } from './alarmFactories';

const findStrip = (text: string) =>
  screen.findAllByRole('button', { name: new RegExp(`^Critical alarm:.*${text}`) });

async function renderOtherScreen(options: SessionOptions = {}) {
  await renderScreen('AlarmReport', undefined, options);
  await screen.findByText('No permission');
}

test('a critical alarm shows the strip and sounds once, however often it repeats', async () => {
  await renderOtherScreen();

  server.emit('alarm:new', createAlarm());
  await findStrip('92 °C');
  server.emit('alarm:update', createAlarm({ value: 95, occurrenceCount: 2, revision: 2 }));

  await findStrip('95 °C');
  expect(services.alarmSound.play).toHaveBeenCalledTimes(1);
});

test('a reminder sounds again', async () => {
  server.handle('GET /me/critical-alarms', { items: [createAlarm()] });
  await renderOtherScreen();

  server.emit('alarm:update', createAlarm({ remindedAt: CREATED_AT, revision: 2 }));

  await waitFor(() => expect(services.alarmSound.play).toHaveBeenCalledTimes(1));
});

test('an acknowledgement removes the strip', async () => {
  server.handle('GET /me/critical-alarms', { items: [createAlarm()] });
  await renderOtherScreen();
  await findStrip('Press-07');

  server.emit('alarm:update', createAlarm(ACKNOWLEDGED));

  await waitFor(() => expect(screen.queryAllByRole('button', { name: /^Critical alarm:/ })).toHaveLength(0));
});

test('a critical alarm that was raised while disconnected sounds after reconnecting', async () => {
  await renderOtherScreen();
  await goOffline();
  server.handle('GET /me/critical-alarms', { items: [createAlarm()] });

  await goOnline();

  await waitFor(() => expect(services.alarmSound.play).toHaveBeenCalledTimes(1));
});

test('only a severity whose toggle is on gets a banner', async () => {
  const user = createUser({ notificationSettings: { warning: true, info: false, messages: true } });
  await renderOtherScreen({ user });

  server.emit('alarm:new', createAlarm({ id: 'alarm-2', severity: 'warning', asset: 'Oven' }));
  server.emit('alarm:new', createAlarm({ id: 'alarm-3', severity: 'info', asset: 'Belt' }));
  server.emit('alarm:new', createAlarm());

  // A banner replaces the previous one, and the sound shows that all three events have been handled.
  await waitFor(() => expect(services.alarmSound.play).toHaveBeenCalled());
  expect(await screen.findByText('Warning: Oven · Oil temperature high · 92 °C')).toBeOnTheScreen();
  expect(screen.queryByText(/^Info: Belt/)).toBeNull();
});

test.each([
  ['the selected', ECOSYSTEM_ID],
  ['another', 'ecosystem-2'],
])('an escalated warning of %s ecosystem gets a banner', async (_description, ecosystemId) => {
  await renderOtherScreen();
  const alarm = createAlarm({ ecosystemId, severity: 'warning', state: 'escalated', revision: 2 });

  server.emit('alarm:update', { ...alarm, notificationReason: 'escalated' });

  expect(await screen.findByText('Escalated: Press-07 · Oil temperature high · 92 °C')).toBeOnTheScreen();
});

test('the alarm whose detail is open gets no banner', async () => {
  server.handle('GET /alarms/:id', createAlarmDetail({ severity: 'warning' }));
  await renderScreen('AlarmDetail', { alarmId: 'alarm-1' });
  await screen.findByText('Warning · Active');
  const alarm = createAlarm({ severity: 'warning', state: 'escalated', revision: 2 });
  server.handle('GET /alarms/:id', createAlarmDetail(alarm));

  server.emit('alarm:update', { ...alarm, notificationReason: 'escalated' });

  await screen.findByText('Warning · Escalated');
  expect(screen.queryByText(/^Escalated: Press-07/)).toBeNull();
});

test('opening an alarm from its banner closes the sheet that would cover it', async () => {
  server.handle('GET /alarms/:id', createAlarmDetail({ severity: 'warning' }));
  await renderScreen('Settings', undefined);
  fireEvent.press(await screen.findByText('Language'));
  await screen.findByText('Deutsch');
  server.emit('alarm:new', createAlarm({ severity: 'warning' }));

  fireEvent.press(await screen.findByText('View'));

  await screen.findByText('Warning · Active');
  await waitFor(() => expect(screen.queryByText('Deutsch')).toBeNull());
});
