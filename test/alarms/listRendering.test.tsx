import { screen } from '@testing-library/react-native';

import { useAlarmStatus } from '../../src/hooks/alarms/useAlarmStatus';
import { renderInboxTab, server } from '../support';
import { createAlarm, RESOLVED, serveAlarmLists } from './alarmFactories';

// Every render of a row calls this hook once. The mock has no clock, so only data causes a render.
jest.mock('../../src/hooks/alarms/useAlarmStatus', () => ({ useAlarmStatus: jest.fn(() => null) }));

const alarms = Array.from({ length: 3 }, (_, index) =>
  createAlarm({ id: `alarm-${index}`, asset: `Machine ${index}`, severity: 'info' }),
);

async function renderOpenAlarms() {
  serveAlarmLists({ open: alarms });
  await renderInboxTab('Alarms');
  await screen.findByText('Machine 1');
  jest.mocked(useAlarmStatus).mockClear();
}

function countRenders(alarmId: string) {
  return jest.mocked(useAlarmStatus).mock.calls.filter(([alarm]) => alarm.id === alarmId).length;
}

test('a repeat re-renders its row and no neighbor', async () => {
  await renderOpenAlarms();

  server.emit('alarm:update', { ...alarms[1]!, value: 95, occurrenceCount: 2, revision: 2 });

  await screen.findByText('95 °C');
  expect(['alarm-0', 'alarm-1', 'alarm-2'].map(countRenders)).toEqual([0, 1, 0]);
});

test('a resolution re-renders no neighbor', async () => {
  await renderOpenAlarms();

  server.emit('alarm:update', { ...alarms[1]!, ...RESOLVED });

  await screen.findByRole('tab', { name: 'Open 2' });
  expect(['alarm-0', 'alarm-2'].map(countRenders)).toEqual([0, 0]);
});
