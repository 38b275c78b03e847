import type { Locator, Page } from '@playwright/test';

import { t } from './translate';

/** Matches the whole name. Of several matches, the last belongs to the topmost screen or sheet. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Like `getButton`, but `name` may be a part of the accessible name, such as the title of a row. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

export function goBack(page: Page): Promise<void> {
  return getButton(page, t('common:actions.back')).click();
}

export function pressSheetButton(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function cancelSheet(page: Page): Promise<void> {
  await pressSheetButton(page, t('common:actions.cancel'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Selects a radio option in a sheet, and waits until the sheet has closed. */
export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
  await page.getByRole('radio').first().waitFor({ state: 'detached' });
}

/** The click waits until a sheet has stopped moving; focusing earlier would scroll the page. */
export async function fillInput(page: Page, name: string, text: string): Promise<void> {
  const input = page.getByRole('textbox', { name, exact: true });
  await input.click();
  await input.fill(text);
}
