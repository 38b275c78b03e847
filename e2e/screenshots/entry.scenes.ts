import {
  captureScreen,
  createPlant,
  createServerAdmin,
  enterEcosystem,
  expect,
  goBack,
  pressButton,
  signIn,
  t,
  test,
} from '../support';

const LONG_NAME = 'Final assembly and end-of-line testing, hall 12 north wing';

test('sign-in and invite code', async ({ openDevice }) => {
  const { page, goOffline } = await openDevice();
  await page.getByRole('button', { name: t('entry:signIn.submit'), exact: true }).waitFor();
  await captureScreen(page, 'sign-in');

  await goOffline();
  await signIn(page, { id: 'm.okafor', password: 'correct horse' });
  await page.getByText(t('errors.network_error')).waitFor();
  await captureScreen(page, 'sign-in-unreachable');

  await page.getByRole('button', { name: t('entry:signIn.useInviteCode') }).click();
  await page.getByRole('button', { name: t('entry:invite.submit') }).click();
  await page.getByText(t('entry:validation.inviteCodeRequired')).waitFor();
  await captureScreen(page, 'invite-code');
});

test('ecosystem picker without ecosystems', async ({ openDevice }) => {
  const admin = await createServerAdmin();
  const { page, delayRequests, failRequests } = await openDevice();
  const resumeRequests = await delayRequests('GET /ecosystems');
  await signIn(page, admin);
  await page.getByText(t('entry:ecosystems.subtitle')).waitFor();
  await captureScreen(page, 'ecosystems-loading');

  await resumeRequests();
  await page.getByText(t('entry:ecosystems.empty')).waitFor();
  await captureScreen(page, 'ecosystems-empty');

  await failRequests('POST /ecosystems');
  await page.getByRole('button', { name: t('entry:ecosystems.create') }).click();
  await page.getByLabel(t('entry:ecosystems.name'), { exact: true }).fill('Line 3');
  await page.getByRole('button', { name: t('actions.create'), exact: true }).click();
  await page.getByText(t('errors.internal_error')).waitFor();
  await captureScreen(page, 'new-ecosystem-failed');
});

test('ecosystem picker and drawer', async ({ openDevice }) => {
  const { admin, bot } = await createPlant();
  for (const name of ['Paint shop', LONG_NAME]) await admin.api.post('/ecosystems', { name });
  const { page, goOffline } = await openDevice({ ...admin, ecosystemName: undefined });
  await page.getByText('Paint shop').waitFor();
  await bot.api.post('/bot/alarms', {
    severity: 'critical',
    title: 'Oil temperature',
    value: 95,
    threshold: 80,
    unit: '°C',
  });
  await page.getByRole('button', { name: t('entry:ecosystems.criticalCount', { count: 1 }) }).waitFor();
  await captureScreen(page, 'ecosystems');

  await enterEcosystem(page, 'Line 3');
  await goOffline();
  await page.getByText(t('navigation:connection.offline')).first().waitFor();
  await captureScreen(page, 'inbox-offline');

  await page.getByRole('button', { name: t('navigation:openMenu') }).click();
  await expect(page.getByRole('button', { name: t('navigation:switchEcosystem') })).toBeInViewport({
    ratio: 1,
  });
  await captureScreen(page, 'drawer');
});

test('refused credentials and invite code', async ({ openDevice }) => {
  const { page } = await openDevice();
  await page.getByLabel(t('entry:fields.server'), { exact: true }).fill('http://plant.example.com');
  await page.getByRole('button', { name: t('entry:signIn.submit'), exact: true }).click();
  await page.getByText(t('entry:validation.passwordRequired')).waitFor();
  await captureScreen(page, 'sign-in-invalid');

  await signIn(page, { id: `nobody.${Date.now()}`, password: 'correct horse' });
  await page.getByText(t('entry:signIn.failedHint')).waitFor();
  await captureScreen(page, 'sign-in-refused');

  await pressButton(page, t('entry:signIn.useInviteCode'));
  await page.getByLabel(t('entry:fields.inviteCode'), { exact: true }).fill('ABCD-EFGH-JKMN');
  await page.getByLabel(t('entry:fields.newPassword')).fill('a new password');
  await pressButton(page, t('entry:invite.submit'));
  await page.getByText(t('entry:invite.failedHint')).waitFor();
  await captureScreen(page, 'invite-code-refused');

  await goBack(page);
  await page.getByText(t('navigation:discard.title')).waitFor();
  await captureScreen(page, 'discard');
});

test('failed picker, removal and expired session', async ({ openDevice }) => {
  const { ecosystem, admin, operator } = await createPlant();
  const { page, failRequests } = await openDevice();
  const restoreRequests = await failRequests('GET /ecosystems');
  await signIn(page, operator);
  await page.getByText(t('ui:state.error.title')).waitFor();
  await captureScreen(page, 'ecosystems-failed');

  restoreRequests();
  await pressButton(page, t('common:actions.retry'));
  await enterEcosystem(page, ecosystem.name);
  await admin.api.delete(`/ecosystems/${ecosystem.id}/members/${operator.id}`);
  await page.getByText(t('entry:ecosystems.removed')).waitFor();
  await captureScreen(page, 'ecosystems-removed');

  await operator.api.post('/me/password', {
    currentPassword: operator.password,
    newPassword: 'a new password',
  });
  await page.getByText(t('entry:signIn.expired')).waitFor();
  await captureScreen(page, 'sign-in-expired');
});
