import type { Page } from '@playwright/test';

import { pressButton } from './conversation-steps';
import { t } from './support';

export async function openSettings(page: Page) {
  await pressButton(page, t('navigation:openMenu'));
  await pressButton(page, t('navigation:settings'));
}

export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
  await page.getByRole('radio').first().waitFor({ state: 'detached' });
}

export async function pressSheetButton(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function cancelSheet(page: Page) {
  await pressSheetButton(page, t('common:actions.cancel'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function submitInvite(page: Page, userId: string) {
  await page.getByLabel(t('members:userId.label')).fill(userId);
  await page.getByRole('button', { name: t('members:invite.submit'), exact: true }).click();
}
