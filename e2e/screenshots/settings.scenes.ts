import { openSettings } from '../member-steps';
import {
  cancelSheet,
  captureScreen,
  chooseOption,
  createApiClient,
  createPlant,
  goBack,
  pressButton,
  t,
  test,
} from '../support';

test('settings', async ({ openDevice }) => {
  const { admin } = await createPlant();
  await createApiClient().post('/auth/login', {
    userId: admin.id,
    password: admin.password,
    deviceName: 'Zebra TC58',
  });
  const { page } = await openDevice(admin);
  await openSettings(page);
  await captureScreen(page, 'settings/top');
  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/notifications');
  await page.getByText(t('settings:about.appVersion')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/bottom');
  await pressButton(page, t('settings:devices.title'));
  await page.getByText('Zebra TC58').waitFor();
  await captureScreen(page, 'settings/devices');
  await pressButton(page, t('settings:devices.signOut', { name: 'Zebra TC58' }));
  await captureScreen(page, 'settings/device-sign-out');
  await cancelSheet(page);
  await goBack(page);
  await pressButton(page, t('entry:signOut.confirm'));
  await captureScreen(page, 'settings/sign-out');
  await cancelSheet(page);
  await pressButton(page, t('settings:password.title'));
  await page.getByLabel(t('settings:password.current')).fill('not the password');
  await page.getByLabel(t('settings:password.new')).fill('a new password');
  await pressButton(page, t('settings:password.submit'));
  await page.getByText(t('settings:errors.password_incorrect')).waitFor();
  await captureScreen(page, 'settings/change-password');
});

test('settings: sheets and loading', async ({ openDevice }) => {
  const { operator } = await createPlant();
  const { page, delayRequests, goOffline } = await openDevice(operator);
  await openSettings(page);
  await pressButton(page, t('settings:name.title'));
  await captureScreen(page, 'settings/edit-name');
  await cancelSheet(page);
  await pressButton(page, new RegExp(`^${t('settings:language.title')}`));
  await captureScreen(page, 'settings/language');
  await chooseOption(page, t('settings:language.system'));
  await pressButton(page, new RegExp(`^${t('settings:theme.title')}`));
  await captureScreen(page, 'settings/theme');
  await cancelSheet(page);

  const resumeRequests = await delayRequests('GET /me/sessions');
  await pressButton(page, t('settings:devices.title'));
  await captureScreen(page, 'settings/devices-loading');

  await goOffline();
  await resumeRequests();
  await page.getByText(t('common:errors.network_error')).waitFor();
  await captureScreen(page, 'settings/devices-offline');
});

test('settings: reset by user ID', async ({ openDevice }) => {
  const { admin, operator } = await createPlant();
  const { page } = await openDevice(admin);
  await openSettings(page);
  await pressButton(page, t('settings:reset.title'));
  await page.getByLabel(t('members:userId.label')).fill('nobody');
  await pressButton(page, t('members:reset.confirm'));
  await page.getByText(t('members:errors.account_not_found')).waitFor();
  await captureScreen(page, 'settings/reset-password');

  await page.getByLabel(t('members:userId.label')).fill(operator.id);
  await pressButton(page, t('members:reset.confirm'));
  await page.getByTestId('invite-code').waitFor();
  await captureScreen(page, 'settings/reset-code');
});
