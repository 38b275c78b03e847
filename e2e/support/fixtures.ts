import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import which from 'which';

import { SetupError } from '../../dev/scripts/setupError';
import { enterEcosystem, launchApp, signIn, type Device } from './device';
import { display } from './display';
import { emulateFontScale } from './font-scale';
import type { TestUser } from './plant';

interface Fixtures {
  /**
   * Opens the app on a new device: signed in as `user` and inside the user's ecosystem, at the picker for a
   * user without one, or at the sign-in screen without `user`.
   */
  openDevice: (user?: TestUser) => Promise<Device>;
}

function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) throw new SetupError('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export const test = baseTest.extend<Fixtures>({
  launchOptions: [
    ({ launchOptions }, use) =>
      use({ ...launchOptions, executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] }),
    { scope: 'worker' },
  ],

  openDevice: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await use(async (user) => {
      const context = await browser.newContext({
        viewport: display.viewport,
        locale: display.language,
        hasTouch: true,
        isMobile: true,
        reducedMotion: 'reduce',
        permissions: ['clipboard-read', 'clipboard-write'],
      });
      contexts.push(context);
      if (display.fontScale !== 1) await emulateFontScale(context, display.fontScale);
      context.on('weberror', (webError) =>
        uncaughtErrors.push(webError.error().stack ?? webError.error().message),
      );

      const device = await launchApp(context);
      if (user) await signIn(device.page, user);
      if (user?.ecosystemName) await enterEcosystem(device.page, user.ecosystemName);
      return device;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
