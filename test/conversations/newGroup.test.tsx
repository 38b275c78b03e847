import { screen, userEvent } from '@testing-library/react-native';

import { EMPTY_MESSAGE_PAGE } from '../chat/messageFactories';
import { createMember, renderScreen, server } from '../support';
import { createConversation } from './conversationFactories';

const CREATE_ROUTE = 'POST /ecosystems/:id/conversations';

async function renderNamedGroup() {
  server.handle(CREATE_ROUTE, createConversation());
  server.handle('GET /conversations/:id/messages', EMPTY_MESSAGE_PAGE);
  server.handle('GET /ecosystems/:id/members', {
    items: [createMember(), createMember({ userId: 'l.brandt', displayName: 'Lena Brandt' })],
  });
  await renderScreen('NewGroup');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Early shift');
}

async function createGroup() {
  await userEvent.press(await screen.findByRole('button', { name: 'Create group' }));
  await screen.findByRole('heading', { name: 'Early shift' });
}

test('a group is limited to the chosen people by default', async () => {
  await renderNamedGroup();
  await userEvent.press(screen.getByRole('button', { name: 'Choose people' }));
  await userEvent.press(await screen.findByRole('checkbox', { name: /Lena Brandt/ }));

  await createGroup();

  expect(server.getRequests(CREATE_ROUTE)).toMatchObject([
    { body: { kind: 'chat', title: 'Early shift', isOpen: false, memberIds: ['l.brandt'] } },
  ]);
});

test('a group for everyone is created without choosing people', async () => {
  await renderNamedGroup();
  await userEvent.press(screen.getByRole('radio', { name: /Everyone in Line 3/ }));

  await createGroup();

  expect(server.getRequests(CREATE_ROUTE)).toMatchObject([
    { body: { kind: 'chat', title: 'Early shift', isOpen: true } },
  ]);
});
