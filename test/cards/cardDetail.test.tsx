import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBot } from '../bots/botFactories';
import { ErrorResponse, goOffline, renderScreen, server } from '../support';
import { createCard, createField, getTimestamp } from './cardFactories';
import { renderCardDetail } from './renderCardDetail';

const THREE_HOURS_AGO = getTimestamp(-3.1 * 3_600_000);

test('of two card:update events, the higher revision is shown', async () => {
  await renderCardDetail();

  server.emit(
    'card:update',
    createCard({ revision: 3, fields: [createField({ value: 95, status: 'critical' })] }),
  );
  server.emit('card:update', createCard({ revision: 2, fields: [createField({ value: 80 })] }));
  server.emit('bot:status', createBot({ isOnline: false, revision: 2 }));

  await screen.findByText('Bot offline');
  expect(screen.getByLabelText('Oil temperature, 95 °C, Critical')).toBeOnTheScreen();
});

test('a stale value shows its age', async () => {
  await renderCardDetail({ fields: [createField({ measuredAt: THREE_HOURS_AGO })] });

  expect(screen.getByLabelText('Oil temperature, 72 °C, 3 h ago')).toBeOnTheScreen();
  expect(screen.getByText('No new values')).toBeOnTheScreen();
});

test('a machine that stops answering behind a running bot keeps its value with its true age', async () => {
  await renderCardDetail({ fields: [createField({ status: 'unknown', measuredAt: THREE_HOURS_AGO })] });

  expect(screen.getByText('Machine not answering')).toBeOnTheScreen();
  expect(screen.getByLabelText('Oil temperature, 72 °C, 3 h ago')).toBeOnTheScreen();
});

test('a value that came with the card never turns stale', async () => {
  await renderCardDetail({ fields: [createField({ measuredAt: null, reportedAt: THREE_HOURS_AGO })] });

  expect(screen.getByLabelText('Oil temperature, 72 °C')).toBeOnTheScreen();
});

test('a card is not called live while the phone is offline', async () => {
  await renderCardDetail();

  await goOffline();

  expect(screen.getByText('Not live')).toBeOnTheScreen();
});

test('an unknown display type shows as a value', async () => {
  await renderCardDetail({ fields: [{ ...createField(), displayType: 'radar' }] });

  expect(screen.getByText('72 °C')).toBeOnTheScreen();
});

test('a null value shows as a dash', async () => {
  await renderCardDetail({ fields: [createField({ value: null })] });

  expect(screen.getByLabelText('Oil temperature, –')).toBeOnTheScreen();
});

test('tapping a number charts it over the chosen period', async () => {
  await renderCardDetail({ fields: [createField(), createField({ key: 'flow', label: 'Flow' })] });

  fireEvent.press(screen.getByText('7 days'));
  fireEvent.press(screen.getByText('Flow'));

  await waitFor(() =>
    expect(server.getRequests('GET /cards/:id/history').map(({ query }) => query)).toContainEqual({
      fieldKey: 'flow',
      range: '7d',
    }),
  );
});

test('a card that the user may not see says so', async () => {
  server.handle('GET /cards/:id', new ErrorResponse(404, 'not_found'));

  await renderScreen('CardDetail', { cardId: 'card-1' });

  expect(await screen.findByText(/no longer available|not found/i)).toBeOnTheScreen();
});
