import { screen } from '@testing-library/react-native';

import { createBot } from '../bots/botFactories';
import { renderScreen, server, type SessionOptions } from '../support';
import { createCard, getTimestamp } from './cardFactories';

export async function renderCardDetail(overrides = {}, options?: SessionOptions) {
  const card = createCard(overrides);
  const history = {
    fieldKey: 'oil',
    from: getTimestamp(-3_600_000),
    to: getTimestamp(),
    bucketSeconds: 15,
    segments: [],
  };
  server.handle('GET /cards/:id', card);
  server.handle('GET /ecosystems/:id/bots', { items: [createBot({ isOnline: true })] });
  server.handleByDefault('GET /cards/:id/history', history);
  server.handleByDefault('GET /cards/:id/actions', { items: [] });
  await renderScreen('CardDetail', { cardId: card.id }, options);
  await screen.findByText(card.title);
}
