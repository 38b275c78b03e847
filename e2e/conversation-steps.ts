import type { Page } from '@playwright/test';

import { t, type TestUser } from './support';

export function createConversation(user: TestUser, ecosystemId: string, request: object) {
  return user.api.post(`/ecosystems/${ecosystemId}/conversations`, request);
}

/** Of several matches, the last belongs to the topmost screen or sheet. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

export function goBack(page: Page) {
  return page
    .getByRole('button', { name: t('common:actions.back'), exact: true })
    .last()
    .click();
}

export async function searchFor(page: Page, text: string) {
  await page.getByRole('button', { name: t('common:actions.search'), exact: true }).click();
  await page.getByRole('searchbox').fill(text);
}
