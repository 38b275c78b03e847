import type { Page } from '@playwright/test';

import { pressButton, t } from './support';

export async function openSettings(page: Page) {
  await pressButton(page, t('navigation:openMenu'));
  await pressButton(page, t('navigation:settings'));
}

export async function submitInvite(page: Page, userId: string) {
  await page.getByLabel(t('members:userId.label')).fill(userId);
  await page.getByRole('button', { name: t('members:invite.submit'), exact: true }).click();
}

/** Starts at the sign-in screen. */
export async function activateAccount(page: Page, userId: string, inviteCode: string) {
  await page.getByLabel('User ID').fill(userId);
  await pressButton(page, 'I have an invite code');
  await page.getByLabel('Invite code', { exact: true }).fill(inviteCode);
  await page.getByLabel('Choose a password').fill('a new password');
  await pressButton(page, 'Activate account');
}
