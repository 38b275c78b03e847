import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Role } from '../../src/api/ecosystems';
import { navigationRef } from '../../src/navigation/navigationRef';
import { pressButton } from '../screenSteps';
import {
  CREATED_AT,
  ErrorResponse,
  goOffline,
  goOnline,
  openScreen,
  renderApp,
  renderScreen,
  server,
} from '../support';
import { ACKNOWLEDGED, createAlarm, createAlarmDetail, RESOLVED, serveAlarmLists } from './alarmFactories';

async function renderDetail(detail = createAlarmDetail(), role: Role = 'supervisor') {
  server.handle('GET /alarms/:id', detail);
  await renderScreen('AlarmDetail', { alarmId: detail.id }, { role });
  await screen.findByText('Timeline');
}

async function openShelveSheet() {
  await renderDetail(createAlarmDetail({ severity: 'warning' }));
  await pressButton('More actions');
  await pressButton('Shelve');
  return screen.findByLabelText('Reason');
}

test('an operator can acknowledge and start the workflow, but not escalate', async () => {
  await renderDetail(createAlarmDetail({ workflowTemplateId: 'template-1' }), 'operator');

  expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start linked workflow' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Escalate' })).toBeNull();
});

test('an alarm with a run offers that run instead of a new one', async () => {
  await renderDetail(createAlarmDetail({ ...ACKNOWLEDGED, runId: 'run-1' }));

  expect(screen.getByRole('button', { name: 'Open workflow' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Start/ })).toBeNull();
});

test('an alarm without a linked template offers to start any workflow', async () => {
  await renderDetail(createAlarmDetail({ workflowTemplateId: null }));

  expect(screen.getByRole('button', { name: 'Start a workflow' })).toBeOnTheScreen();
});

test('a resolved alarm shows its peak value and the limit of that value', async () => {
  const readings = { value: 74.8, threshold: 76, peakValue: 92, peakThreshold: 80 };

  await renderDetail(createAlarmDetail({ ...RESOLVED, ...readings }));

  expect(screen.getByText('92 °C')).toBeOnTheScreen();
  expect(screen.getByText('Limit 80 °C')).toBeOnTheScreen();
});

test.each([
  { code: 'E17', rowCount: 1 },
  { code: 'rule:press:oil:above', rowCount: 0 },
])('an alarm with the code $code has $rowCount timeline rows for its repeats', async ({ code, rowCount }) => {
  await renderDetail(createAlarmDetail({ code, occurrenceCount: 100 }));

  expect(screen.queryAllByText(/^Repeated 99 times/)).toHaveLength(rowCount);
});

test('"Last time" names who fixed it, how long it took and what they wrote', async () => {
  const previousOccurrence = {
    alarmId: 'alarm-0',
    raisedAt: CREATED_AT,
    resolvedAt: CREATED_AT,
    durationSeconds: 1440,
    resolution: 'bot',
    handledByName: 'Lena Brandt',
    comment: 'Filter was blocked',
    commentAuthorName: 'Lena Brandt',
  } as const;

  await renderDetail(createAlarmDetail({ previousOccurrence }));

  expect(screen.getByText('Fixed in 24 min by Lena Brandt')).toBeOnTheScreen();
  expect(screen.getByText('“Filter was blocked”')).toBeOnTheScreen();
});

test('a repeat updates the timeline without a request', async () => {
  await renderDetail();

  server.emit('alarm:update', createAlarm({ value: 95, occurrenceCount: 2, revision: 2 }));

  expect(await screen.findByText('Repeated, now 95 °C')).toBeOnTheScreen();
  expect(server.getRequests('GET /alarms/:id')).toHaveLength(1);
});

test("a colleague's acknowledgement reaches the timeline", async () => {
  await renderDetail();
  const detail = createAlarmDetail(ACKNOWLEDGED);
  detail.timeline.push({ ...detail.timeline[0]!, id: 2, kind: 'acknowledged', userName: 'Jonas Weber' });
  server.handle('GET /alarms/:id', detail);

  server.emit('alarm:update', createAlarm(ACKNOWLEDGED));

  expect(await screen.findByText('Jonas Weber acknowledged')).toBeOnTheScreen();
});

test('offline, an alarm that was only listed still opens', async () => {
  serveAlarmLists({ open: [createAlarm()] });
  await renderApp();
  await screen.findByRole('tab', { name: /^Alarms.*1/ });
  await goOffline();

  await openScreen('AlarmDetail', { alarmId: 'alarm-1' });

  expect(await screen.findByText('Critical · Active')).toBeOnTheScreen();
});

test('offline, an outdated detail is replaced by the newer alarm in the list', async () => {
  await renderDetail();
  await act(async () => navigationRef.goBack());
  serveAlarmLists({ open: [createAlarm(ACKNOWLEDGED)] });
  await goOffline();
  await goOnline();
  await goOffline();

  await openScreen('AlarmDetail', { alarmId: 'alarm-1' });

  expect(await screen.findByText('Critical · Acknowledged')).toBeOnTheScreen();
});

test('shelving sends the duration and the reason', async () => {
  server.handle('POST /alarms/:id/shelve', createAlarm({ severity: 'warning', revision: 2 }));
  await userEvent.paste(await openShelveSheet(), 'Sensor ordered');
  await userEvent.press(screen.getByRole('tab', { name: '8 h' }));

  await pressButton('Shelve');

  await waitFor(() =>
    expect(server.getRequests('POST /alarms/:id/shelve')).toMatchObject([
      { body: { durationMinutes: 480, reason: 'Sensor ordered' } },
    ]),
  );
});

test('a refused action keeps the typed reason', async () => {
  server.handle('POST /alarms/:id/shelve', new ErrorResponse(409, 'alarm_not_shelvable'));
  await userEvent.paste(await openShelveSheet(), 'Sensor ordered');

  await pressButton('Shelve');

  expect(await screen.findByText('A critical alarm cannot be shelved.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Sensor ordered');
});
