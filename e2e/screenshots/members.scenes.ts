import { randomUUID } from 'node:crypto';

import { submitInvite } from '../member-steps';
import {
  cancelSheet,
  captureScreen,
  chooseOption,
  createEmptyPlant,
  createPlant,
  createServerAdmin,
  goBack,
  openDrawerEntry,
  pressButton,
  pressSheetButton,
  runSql,
  t,
  test,
} from '../support';

const LONG_NAME = 'Maximiliane Bartholomäus von Hohenzollern-Sigmaringen-Weiden';

async function createStaffedPlant() {
  const plant = await createPlant();
  const { ecosystem, admin, supervisor, operator } = plant;
  const membersPath = `/ecosystems/${ecosystem.id}/members`;
  await plant.addMember({
    role: 'operator',
    displayName: LONG_NAME,
    profile: 'Quality assurance technician',
  });
  await admin.api.post(membersPath, {
    userId: `ana.${admin.id}`,
    displayName: 'Ana Ruiz',
    role: 'operator',
    profile: 'Electrician',
  });
  await admin.api.post(membersPath, {
    userId: `tomas.${admin.id}`,
    displayName: 'Tomás Silva',
    role: 'supervisor',
  });
  await runSql(`update users set invite_expires_at = now() - interval '1 day' where id = $1`, [
    `tomas.${admin.id}`,
  ]);
  for (const { api } of [supervisor, operator])
    await api.put('/me/device', { pushToken: randomUUID(), platform: 'android' });
  return plant;
}

test('members', async ({ openDevice }) => {
  const { page } = await openDevice((await createStaffedPlant()).admin);
  await openDrawerEntry(page, 'members');
  await page.getByText(t('members:states.codeExpired.label')).waitFor();
  await captureScreen(page, 'members/list');
  await page.getByRole('searchbox').fill('nobody');
  await page.getByText(t('members:list.noMatch')).waitFor();
  await captureScreen(page, 'members/no-match');
  await pressButton(page, t('members:list.showAll'));

  await pressButton(page, 'Ana Ruiz');
  await captureScreen(page, 'members/detail-invited');
  await pressButton(page, t('members:reissue.title'));
  await captureScreen(page, 'members/reissue');
  await cancelSheet(page);
  await pressButton(page, new RegExp(`^${t('members:profile.title')}`));
  await captureScreen(page, 'members/edit-profile');
  await cancelSheet(page);
  await goBack(page);
  await pressButton(page, LONG_NAME);
  await captureScreen(page, 'members/detail-unreachable');
  await pressButton(page, t('members:reset.title'));
  await captureScreen(page, 'members/reset-password');
  await cancelSheet(page);
  await pressButton(page, t('members:remove.title'));
  await captureScreen(page, 'members/remove');
  await cancelSheet(page);
  await goBack(page);
  await pressButton(page, t('members:list.you', { name: 'Maya Okafor' }));
  await pressButton(page, new RegExp(`^${t('members:role.title')}`));
  await captureScreen(page, 'members/role');
  await chooseOption(page, t('common:roles.operator'));
  await page.getByText(t('members:errors.last_admin')).waitFor();
  await captureScreen(page, 'members/last-admin');
});

test('inviting', async ({ openDevice }) => {
  const { admin } = await createPlant();
  const colleague = await createServerAdmin('Henrik Larsen');
  const { page } = await openDevice(admin);
  await openDrawerEntry(page, 'members');
  await pressButton(page, t('members:invite.title'));
  await submitInvite(page, 'Ana Ruiz');
  await captureScreen(page, 'members/invite');
  await submitInvite(page, colleague.id);
  await page.getByText('Henrik Larsen').waitFor();
  await captureScreen(page, 'members/invite-existing');
  await cancelSheet(page);
  await page.getByLabel(t('members:invite.name')).fill('Ana Ruiz');
  await submitInvite(page, `ana.${admin.id}`);
  await page.getByTestId('invite-code').waitFor();
  await captureScreen(page, 'members/invite-code');

  await pressButton(page, t('common:actions.close'));
  await page.getByText(t('members:code.leave.question')).waitFor();
  await captureScreen(page, 'members/invite-code-leave');
});

test('a new ecosystem', async ({ openDevice }) => {
  const device = await openDevice((await createEmptyPlant()).admin);
  const { page } = device;
  await openDrawerEntry(page, 'members');
  await page.getByText(t('members:list.alone')).waitFor();
  await captureScreen(page, 'members/alone');
  await goBack(page);
  await device.goOffline();
  await openDrawerEntry(page, 'ecosystemSettings');
  await page
    .getByRole('button', { name: t('common:actions.retry') })
    .last()
    .waitFor();
  await captureScreen(page, 'members/ecosystem-settings-offline');
});

test('ecosystem settings', async ({ openDevice }) => {
  const { ecosystem, admin, operator, bot } = await createPlant();
  await admin.api.patch(`/ecosystems/${ecosystem.id}/members/${operator.id}`, { role: 'supervisor' });
  await admin.api.post(`/bots/${bot.id}/rotate-secret`, {});
  const { page } = await openDevice(admin);
  await openDrawerEntry(page, 'ecosystemSettings');
  await pressButton(page, t('members:escalation.title'));
  await captureScreen(page, 'members/escalation');
  await chooseOption(page, t('members:escalation.after', { duration: '10' }));
  await page.getByText(t('members:log.actions.auto_escalation_changed', { duration: '10 min' })).waitFor();
  await captureScreen(page, 'members/ecosystem-settings');
  await pressButton(page, new RegExp(`^${t('entry:ecosystems.name')}`));
  await page.getByRole('dialog').getByRole('textbox').fill('L3');
  await pressSheetButton(page, t('common:actions.save'));
  await captureScreen(page, 'members/rename');
});

test('loading and failed requests', async ({ openDevice }) => {
  const { admin } = await createPlant();
  const { page, delayRequests, failRequests } = await openDevice(admin);
  const resumeMemberRequests = await delayRequests('GET /ecosystems/:id/members');
  await failRequests('GET /ecosystems/:id/member-statuses');
  await openDrawerEntry(page, 'members');
  await captureScreen(page, 'members/list-loading');
  await resumeMemberRequests();
  await page.getByText(t('members:list.statusesFailed')).waitFor();
  await captureScreen(page, 'members/statuses-failed');
  await goBack(page);

  await delayRequests('GET /ecosystems/:id/audit-entries');
  await openDrawerEntry(page, 'ecosystemSettings');
  await captureScreen(page, 'members/ecosystem-settings-loading');
});

test('giving up and losing the admin role', async ({ openDevice }) => {
  const { ecosystem, admin, addMember } = await createEmptyPlant();
  const otherAdmin = await addMember({ role: 'admin', displayName: 'Henrik Larsen' });
  const { page } = await openDevice(admin);
  await openDrawerEntry(page, 'members');
  await pressButton(page, t('members:list.you', { name: admin.displayName }));
  await pressButton(page, t('members:leave.title'));
  await captureScreen(page, 'members/leave');
  await cancelSheet(page);

  await pressButton(page, new RegExp(`^${t('members:role.title')}`));
  await chooseOption(page, t('common:roles.operator'));
  await captureScreen(page, 'members/step-down');
  await cancelSheet(page);

  await otherAdmin.api.patch(`/ecosystems/${ecosystem.id}/members/${admin.id}`, { role: 'operator' });
  await page.getByText(t('ui:state.noPermission.title')).last().waitFor();
  await captureScreen(page, 'members/no-permission');
});
