import path from 'node:path';

import type { Page } from '@playwright/test';

import { repositoryDirectory } from '../../dev/scripts/processes';
import { display } from './display';

const MAX_FRAME_COUNT = 6;
const outputDirectory = path.join(repositoryDirectory, 'screenshots', display.directoryName);

/** Waits until two screenshots in a row are equal. A skeleton or spinner never settles, hence the limit. */
async function waitForStableFrame(page: Page): Promise<void> {
  let previousFrame: Buffer | undefined;
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    const frame = await page.screenshot({ type: 'jpeg', scale: 'css' });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}

/** Writes `<name>-dark.png` and `<name>-light.png` to the display's directory under `screenshots/`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForStableFrame(page);
    await page.screenshot({ path: path.join(outputDirectory, `${name}-${colorScheme}.png`) });
  }
}
