import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ErrorResponse, renderScreen, server, services } from '../support';

const EXPORT_ROUTE = 'GET /ecosystems/:id/alarm-report/csv';

async function renderReport() {
  server.handle('GET /ecosystems/:id/alarm-report', {
    alarmCount: 19,
    criticalCount: 0,
    clearedUnacknowledgedCount: 19,
    medianSecondsToAcknowledge: null,
    medianSecondsToResolve: 1150,
    days: [{ date: '2027-01-04', alarmCount: 19, criticalCount: 0 }],
    mostFrequent: [
      { botId: 'bot-1', asset: 'Oven', code: 'E17', title: null, alarmCount: 19, quickReturnCount: 0 },
    ],
    chattering: [],
  });
  await renderScreen('AlarmReport', undefined, { role: 'supervisor' });
  await screen.findByText('Oven · Fault E17');
}

test('a time without data is a dash', async () => {
  await renderReport();

  expect(screen.getByText('–')).toBeOnTheScreen();
  expect(screen.getByText('19 min')).toBeOnTheScreen();
});

test('the export of the selected period goes to the share sheet', async () => {
  server.handle(EXPORT_ROUTE, {});
  await renderReport();
  await userEvent.press(screen.getByRole('tab', { name: '30 days' }));
  await screen.findByText('Oven · Fault E17');

  await userEvent.press(screen.getByRole('button', { name: 'Export as CSV' }));

  await waitFor(() => expect(services.fileSharing.shareCsv).toHaveBeenCalledTimes(1));
  expect(server.getRequests(EXPORT_ROUTE)).toMatchObject([{ query: { days: '30', language: 'en' } }]);
});

test('a failed export is reported and shares nothing', async () => {
  server.handle(EXPORT_ROUTE, new ErrorResponse(403, 'forbidden'));
  await renderReport();

  await userEvent.press(screen.getByRole('button', { name: 'Export as CSV' }));

  expect(await screen.findByText('Your role does not allow this.')).toBeOnTheScreen();
  expect(services.fileSharing.shareCsv).not.toHaveBeenCalled();
});
