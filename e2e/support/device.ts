import type { BrowserContext, Page } from '@playwright/test';

import { getAppUrl } from './environment';
import type { TestUser } from './plant';
import { createRequestFaults } from './request-faults';
import { startServerProxy } from './server-proxy';
import { t } from './translate';

export const SIGN_IN_SERVER_ADDRESS = 'https://dev-server.invalid';

export type Device = Awaited<ReturnType<typeof launchApp>>;

/** Opens the app at the sign-in screen. */
export async function launchApp(context: BrowserContext) {
  const proxy = await startServerProxy();
  context.on('close', proxy.stop);
  const page = await context.newPage();

  /** Starts the app with the data that it has stored, also while offline. */
  async function restartApp() {
    await page.goto(`${getAppUrl()}/?serverPort=${proxy.port}`);
  }

  await restartApp();
  const { goOffline, goOnline } = proxy;
  return { page, restartApp, goOffline, goOnline, ...createRequestFaults(context, proxy.port) };
}

export async function signIn(page: Page, user: Pick<TestUser, 'id' | 'password'>): Promise<void> {
  await page.getByLabel(t('entry:fields.server'), { exact: true }).fill(SIGN_IN_SERVER_ADDRESS);
  await page.getByLabel(t('entry:fields.userId'), { exact: true }).fill(user.id);
  await page.getByLabel(t('entry:fields.password'), { exact: true }).fill(user.password);
  await page.getByRole('button', { name: t('entry:signIn.submit'), exact: true }).click();
}

export async function enterEcosystem(page: Page, ecosystemName: string): Promise<void> {
  await page.getByRole('button', { name: ecosystemName }).click();
  await page.getByRole('button', { name: t('navigation:openMenu') }).waitFor();
}

export async function openTab(page: Page, name: 'Chats' | 'Topics' | 'Tasks' | 'Alarms'): Promise<void> {
  await page.getByRole('tab', { name: t(`navigation:tabs.${name}`) }).click();
}

/** `key` is a key under `navigation:drawer`, such as `members`. */
export async function openDrawerEntry(page: Page, key: string): Promise<void> {
  await page.getByRole('button', { name: t('navigation:openMenu') }).click();
  await page.getByRole('button', { name: t(`navigation:drawer.${key}`), exact: true }).click();
}
