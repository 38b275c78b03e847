import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ui } from '../../src/i18n/locales/en/ui';
import { EMPTY_MESSAGE_PAGE } from '../chat/messageFactories';
import { pressButton } from '../screenSteps';
import { createMember, ECOSYSTEM_ID, ErrorResponse, renderScreen, server } from '../support';
import { createConversation } from './conversationFactories';

async function renderInfo(overrides = {}, options = {}) {
  server.handle('GET /ecosystems/:id/conversations', { items: [createConversation(overrides)] });
  server.handle('GET /conversations/:id/messages', EMPTY_MESSAGE_PAGE);
  server.handle('GET /conversations/:id/members', {
    items: [createMember(), createMember({ userId: 'l.brandt', displayName: 'Lena Brandt' })],
  });
  await renderScreen('ChatInfo', { conversationId: 'conversation-1' }, options);
  await screen.findByText('Photos and videos');
}

test('the creator renames the chat', async () => {
  server.handle('PATCH /conversations/:id', createConversation({ title: 'Late shift', revision: 2 }));
  await renderInfo();

  await pressButton('Edit chat');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Late shift');
  await pressButton('Save');

  expect(await screen.findByText('Late shift')).toBeOnTheScreen();
  expect(server.getRequests('PATCH /conversations/:id')[0]?.body).toMatchObject({ title: 'Late shift' });
});

test('another operator can leave the chat, but not manage it', async () => {
  await renderInfo({ createdBy: 'l.brandt' });

  expect(screen.getByRole('button', { name: 'Leave chat' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit chat' })).not.toBeOnTheScreen();
  expect(screen.queryByText('Add people')).not.toBeOnTheScreen();
});

test('a direct chat can be neither left nor extended', async () => {
  await renderInfo({ isDirect: true, directUserId: 'l.brandt', memberCount: 2 }, { role: 'admin' });

  expect(screen.queryByRole('button', { name: 'Leave chat' })).not.toBeOnTheScreen();
  expect(screen.queryByText('Add people')).not.toBeOnTheScreen();
});

test('a removed person leaves the list', async () => {
  server.handle('DELETE /conversations/:id/members/:userId');
  await renderInfo();

  await userEvent.press(await screen.findByText('Lena Brandt'));
  await pressButton('Remove');
  await screen.findByText('Remove Lena Brandt?');
  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByRole('button', { name: /Lena Brandt/ })).not.toBeOnTheScreen());
});

test('an archived topic offers to restore it', async () => {
  server.handle(
    'PATCH /conversations/:id',
    createConversation({ kind: 'topic', archived: true, revision: 2 }),
  );
  await renderInfo({ kind: 'topic' }, { role: 'supervisor' });

  await pressButton('Archive topic');
  await pressButton('Archive');

  expect(await screen.findByRole('button', { name: 'Restore topic' })).toBeOnTheScreen();
});

test('the screen empties when the user is removed from the chat', async () => {
  server.handle('GET /conversations/:id', new ErrorResponse(404, 'not_found'));
  await renderInfo();

  server.emit('conversation:remove', { id: 'conversation-1', ecosystemId: ECOSYSTEM_ID });

  expect(await screen.findByText(ui.state.notFound.title)).toBeOnTheScreen();
});
