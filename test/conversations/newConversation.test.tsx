import { screen, userEvent } from '@testing-library/react-native';

import { EMPTY_MESSAGE_PAGE } from '../chat/messageFactories';
import { createMember, ErrorResponse, renderInboxTab, renderScreen, server } from '../support';
import { createConversation } from './conversationFactories';

const CREATE_ROUTE = 'POST /ecosystems/:id/conversations';

beforeEach(() => {
  server.handle('GET /conversations/:id/messages', EMPTY_MESSAGE_PAGE);
  server.handle('GET /ecosystems/:id/members', {
    items: [
      createMember(),
      createMember({ userId: 'l.brandt', displayName: 'Lena Brandt', profile: 'Electrician' }),
      createMember({ userId: 't.silva', displayName: 'Tomás Silva', profile: 'Mechanic' }),
    ],
  });
});

test('the people picker finds a name typed without its accent', async () => {
  await renderScreen('NewChat');

  await userEvent.paste(await screen.findByLabelText('Search people'), 'tomas');

  expect(screen.getByText('Tomás Silva')).toBeOnTheScreen();
  expect(screen.queryByText('Lena Brandt')).not.toBeOnTheScreen();
});

test('the people picker filters by job profile', async () => {
  await renderScreen('NewChat');

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Electrician' }));

  expect(screen.getByText('Lena Brandt')).toBeOnTheScreen();
  expect(screen.queryByText('Tomás Silva')).not.toBeOnTheScreen();
});

test('tapping a person opens the direct chat', async () => {
  server.handle(CREATE_ROUTE, createConversation({ title: 'Lena Brandt', isDirect: true }));
  await renderScreen('NewChat');

  await userEvent.press(await screen.findByText('Lena Brandt'));

  expect(await screen.findByRole('heading', { name: 'Lena Brandt' })).toBeOnTheScreen();
  expect(server.getRequests(CREATE_ROUTE)[0]?.body).toEqual({ kind: 'chat', memberIds: ['l.brandt'] });
});

test('a refused group keeps its people and says why', async () => {
  server.handle(CREATE_ROUTE, new ErrorResponse(400, 'member_not_found'));
  await renderScreen('ChoosePeople', { kind: 'chat', title: 'Early shift', description: '' });
  await userEvent.press(await screen.findByText('Lena Brandt'));

  await userEvent.press(screen.getByRole('button', { name: 'Create group' }));

  expect(await screen.findByText('Someone you chose is no longer a member.')).toBeOnTheScreen();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('a topic needs a title', async () => {
  await renderScreen('NewTopic', undefined, { role: 'supervisor' });

  await userEvent.press(screen.getByRole('button', { name: 'Create topic' }));

  expect(await screen.findByText('Enter 1 to 60 characters.')).toBeOnTheScreen();
  expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('an operator is not offered a new topic', async () => {
  await renderInboxTab('Topics', { role: 'operator' });

  await screen.findByText('No topics yet');

  expect(screen.queryByRole('button', { name: 'New topic' })).not.toBeOnTheScreen();
});
