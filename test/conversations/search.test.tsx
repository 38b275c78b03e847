import { screen, userEvent } from '@testing-library/react-native';

import { createMessage } from '../chat/messageFactories';
import { goOffline, renderScreen, server } from '../support';
import { createConversation } from './conversationFactories';

async function renderSearch(messages) {
  server.handle('GET /ecosystems/:id/conversations', { items: [createConversation()] });
  server.handle('GET /ecosystems/:id/search', { conversations: [], messages, nextCursor: null });
  await renderScreen('Search');
}

function typeSearchText(text: string) {
  return userEvent.paste(screen.getByLabelText('Search Line 3'), text);
}

test('the matching word of a message is highlighted', async () => {
  await renderSearch([createMessage(1, { body: 'New Ölfilter fitted' })]);

  await typeSearchText('olfil');

  expect(await screen.findByTestId('search-match')).toHaveTextContent('Ölfilter');
});

test('a search without a match says so', async () => {
  await renderSearch([]);

  await typeSearchText('gearbox');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('offline, titles are still found and the missing messages are explained', async () => {
  await renderSearch([]);
  await goOffline();

  await typeSearchText('early');

  expect(await screen.findByText('Messages can be searched once the server is reachable.')).toBeOnTheScreen();
  expect(screen.getByTestId('search-match')).toHaveTextContent('Early');
});
