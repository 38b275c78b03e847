import { createConversation } from '../conversation-steps';
import { openSettings } from '../member-steps';
import {
  captureScreen,
  createEmptyPlant,
  createPlant,
  enterEcosystem,
  getButton,
  goBack,
  openDrawerEntry,
  openTab,
  pressButton,
  signIn,
  t,
  test,
} from '../support';
import { delayThenFail, failNextPage, overrideListItems } from './response-faults';

test('edge cases: empty tabs, denied notifications and a crash', async ({ openDevice }) => {
  const { page, restartApp } = await openDevice((await createEmptyPlant()).admin);
  await page.getByText(t('conversations:chats.setupHint')).waitFor();
  await captureScreen(page, 'conversations/chats-empty-admin');
  await openTab(page, 'Alarms');
  await page.getByText(t('alarms:empty.noMachines')).waitFor();
  await captureScreen(page, 'alarms/empty-admin');

  await page.evaluate(() => localStorage.setItem('dev.pushPermission', 'denied'));
  await restartApp();
  await openSettings(page);
  await page.getByText(t('push:settings.critical.subtitle')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/push-denied');

  // React throws when it renders an object as text.
  await overrideListItems(page, /\/me\/sessions$/, { deviceName: {} });
  await pressButton(page, t('settings:devices.title'));
  await page.getByText(t('navigation:crash.message')).waitFor();
  await captureScreen(page, 'entry/crash');
});

test('edge cases: the admin log, and items removed while open', async ({ openDevice }) => {
  const { ecosystem, admin, operator, bot } = await createPlant();
  const template = await admin.api.post(`/ecosystems/${ecosystem.id}/card-templates`, {
    key: 'hydraulic_unit',
    name: 'Hydraulic unit',
    fields: [{ key: 'oil', label: 'Oil temperature' }],
  });
  const { page, failRequests } = await openDevice(admin);
  await failNextPage(page, /\/audit-entries/);
  await openDrawerEntry(page, 'ecosystemSettings');
  await page.getByText(t('members:log.hint')).hover();
  await page.mouse.wheel(0, 2_000);
  await page.getByText(t('members:log.pageFailed')).waitFor();
  await page.mouse.wheel(0, 2_000);
  await captureScreen(page, 'members/log-page-failed');
  await goBack(page);

  await openDrawerEntry(page, 'members');
  await pressButton(page, operator.displayName);
  await getButton(page, t('members:remove.title')).waitFor();
  await admin.api.delete(`/ecosystems/${ecosystem.id}/members/${operator.id}`);
  await page.getByText(t('members:detail.notFound')).waitFor();
  await captureScreen(page, 'members/detail-removed');
  await goBack(page);
  await goBack(page);

  await openDrawerEntry(page, 'cardTemplates');
  await pressButton(page, template.name);
  await getButton(page, t('cardTemplates:editor.edit')).click();
  await admin.api.delete(`/card-templates/${template.id}`);
  await getButton(page, t('actions.save')).click();
  await page.getByText(t('cardTemplates:editor.deletedWhileEditing')).waitFor();
  await captureScreen(page, 'card-templates/deleted-while-editing');
  await getButton(page, t('actions.close')).click();
  await page.getByText(t('cardTemplates:deleted')).waitFor();
  await captureScreen(page, 'card-templates/deleted');
  await goBack(page);
  await goBack(page);

  await failRequests('GET /bots/:id/diagnostics');
  await openDrawerEntry(page, 'bots');
  await page.getByText('400 t hydraulic press, bay 2').last().click();
  await getButton(page, t('actions.retry')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'bots/detail-load-failed');
  await admin.api.post(`/bots/${bot.id}/revoke`);
  await page.getByText(t('bots:detail.revokedNotice')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'bots/detail-revoked-while-open');
});

test('edge cases: a topic that opens before the conversation list', async ({ openDevice }) => {
  const { ecosystem, admin, bot } = await createPlant();
  const topic = await createConversation(admin, ecosystem.id, {
    kind: 'topic',
    title: 'Safety',
    botIds: [bot.id],
  });
  const { page } = await openDevice();
  const failRequests = await delayThenFail(page, /\/conversations(\?|$)/);
  await signIn(page, admin);
  await enterEcosystem(page, ecosystem.name);
  await openDrawerEntry(page, 'bots');
  await page.getByText('400 t hydraulic press, bay 2').last().click();
  await pressButton(page, t('bots:chats.title'));
  await pressButton(page, topic.title);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'conversations/topic-loading');

  failRequests();
  await page.getByText(t('ui:state.error.title')).last().waitFor();
  await captureScreen(page, 'conversations/topic-error');
});
