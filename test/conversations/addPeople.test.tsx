import { screen, userEvent } from '@testing-library/react-native';

import { EMPTY_MESSAGE_PAGE } from '../chat/messageFactories';
import { createMember, ErrorResponse, renderScreen, server } from '../support';
import { createConversation } from './conversationFactories';

const ADD_ROUTE = 'POST /conversations/:id/members';
const USER = createMember();
const LENA = createMember({ userId: 'l.brandt', displayName: 'Lena Brandt' });
const TOMAS = createMember({ userId: 't.silva', displayName: 'Tomás Silva' });

async function renderAddPeople() {
  server.handle('GET /ecosystems/:id/conversations', { items: [createConversation()] });
  server.handle('GET /ecosystems/:id/members', { items: [USER, LENA, TOMAS] });
  server.handle('GET /conversations/:id/messages', EMPTY_MESSAGE_PAGE);
  server.handle('GET /conversations/:id/members', { items: [USER, LENA] });
  await renderScreen('ChatInfo', { conversationId: 'conversation-1' });
  await userEvent.press(await screen.findByText('Add people'));
  await screen.findByRole('checkbox', { name: /Tomás Silva/ });
}

async function addPerson(name: RegExp) {
  await userEvent.press(screen.getByRole('checkbox', { name }));
  await userEvent.press(await screen.findByRole('button', { name: 'Add 1 person' }));
}

test("the chat's current members are not offered", async () => {
  await renderAddPeople();

  expect(screen.queryByRole('checkbox', { name: /Lena Brandt|Maya Okafor/ })).not.toBeOnTheScreen();
});

test("an added person appears in the chat's info", async () => {
  await renderAddPeople();
  server.handle(ADD_ROUTE, () => {
    server.handle('GET /conversations/:id/members', { items: [USER, LENA, TOMAS] });
    return createConversation({ revision: 2 });
  });

  await addPerson(/Tomás Silva/);

  expect(await screen.findByRole('button', { name: /Tomás Silva/ })).toBeOnTheScreen();
  expect(server.getRequests(ADD_ROUTE)).toMatchObject([
    { params: { id: 'conversation-1' }, body: { memberIds: ['t.silva'] } },
  ]);
});

test('a refused addition keeps the selection and names its cause', async () => {
  server.handle(ADD_ROUTE, new ErrorResponse(400, 'member_not_found'));
  await renderAddPeople();

  await addPerson(/Tomás Silva/);

  expect(await screen.findByText('Someone you chose is no longer a member.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Tomás Silva/ })).toBeChecked();
});
