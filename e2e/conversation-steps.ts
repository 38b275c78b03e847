import type { Page } from '@playwright/test';

import { t, type TestUser } from './support';

export function createConversation(user: TestUser, ecosystemId: string, request: object) {
  return user.api.post(`/ecosystems/${ecosystemId}/conversations`, request);
}

export async function searchFor(page: Page, text: string) {
  await page.getByRole('button', { name: t('common:actions.search'), exact: true }).click();
  await page.getByRole('searchbox').fill(text);
}
