import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressText } from '../screenSteps';
import { CREATED_AT, createEcosystem, ErrorResponse, renderScreen, server } from '../support';

async function renderSettings(entry?: object) {
  const defaults = {
    id: 1,
    actorId: 'm.okafor',
    actorName: 'Maya Okafor',
    subjectName: 'Jonas Weber',
    details: {},
    createdAt: CREATED_AT,
  };
  server.handle('GET /ecosystems/:id/audit-entries', {
    items: entry ? [{ ...defaults, ...entry }] : [],
    nextCursor: null,
  });
  await renderScreen('EcosystemSettings', undefined, { role: 'admin' });
}

test('a chosen escalation time is sent in seconds and shown', async () => {
  server.handle('PATCH /ecosystems/:id', ({ body }) => createEcosystem({ role: 'admin', ...body }));
  await renderSettings();

  await pressText('Automatic escalation');
  await pressText('After 10 min');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /Automatic escalation/ })).toHaveTextContent(/After 10 min/),
  );
  expect(server.getRequests('PATCH /ecosystems/:id')).toMatchObject([
    { body: { autoEscalationSeconds: 600 } },
  ]);
});

test('a failed rename keeps the typed name', async () => {
  server.handle('PATCH /ecosystems/:id', new ErrorResponse(503, 'database_unavailable'));
  await renderSettings();

  await pressText('Name');
  await enterText('Name', 'Press shop');
  await pressText('Save');

  expect(await screen.findByText(/^The server is temporarily unavailable/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Press shop')).toBeOnTheScreen();
});

test.each([
  [
    'Changed the role of Jonas Weber to Supervisor',
    { action: 'member_role_changed', details: { role: 'supervisor' } },
  ],
  ['Cleared the profile of Jonas Weber', { action: 'member_profile_changed', details: { profile: null } }],
  ['Jonas Weber was changed', { action: 'added_in_a_later_version' }],
])('the log reads "%s"', async (text, entry) => {
  await renderSettings(entry);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});
