import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { t, type TestBot, type TestUser } from './support';

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: t('chat:composer.label') });
}

export function getStream(page: Page): Locator {
  return page.getByTestId('message-list');
}

export async function openChat(page: Page, title: string): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .last()
    .click();
  await getComposer(page).waitFor();
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: t('chat:composer.send'), exact: true }).click();
}

export function postMessage(user: TestUser, conversationId: string, body: string, overrides = {}) {
  return user.api.post('/messages', { conversationId, clientId: crypto.randomUUID(), body, ...overrides });
}

/** Waits for the bot's next command or action, answers it and returns it. */
export async function answerCommand(bot: TestBot, reply: object) {
  const { items } = await bot.api.post('/bot/commands/poll', { timeoutSeconds: 25 });
  await bot.api.post(`/bot/commands/${items[0].id}/reply`, { status: 'done', ...reply });
  return items[0];
}

/** Posts "Batch 1" to "Batch <count>", in order. */
export async function postNumberedMessages(user: TestUser, conversationId: string, count: number) {
  for (let number = 1; number <= count; number++) await postMessage(user, conversationId, `Batch ${number}`);
}

/** Holds the press until its menu is on screen. */
export async function longPress(locator: Locator): Promise<void> {
  const page = locator.page();
  await locator.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}

/** Draws the rings of a bearing, in a tint that depends on `index`. */
export function createPhoto(index: number) {
  const [width, height] = [800, 600];
  const image = new PNG({ width, height });
  for (let pixel = 0; pixel < width * height; pixel++) {
    const radius = Math.hypot((pixel % width) - width / 2, pixel / width - height / 2);
    const shade = radius < 260 ? 130 + 70 * Math.sin(radius / 14) : 70 + (pixel / width) * 0.08;
    image.data.set(
      [shade * (0.8 + 0.15 * (index % 3)), shade * 0.95, shade * (1.1 - 0.2 * (index % 3)), 255],
      pixel * 4,
    );
  }
  return { name: `photo-${index}.png`, mimeType: 'image/png', buffer: PNG.sync.write(image) };
}

/** Records 30 frames of a canvas in the browser. */
export async function recordVideo(page: Page) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 240 });
    const context = canvas.getContext('2d')!;
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4' });
    const recording = new Promise<Blob>(
      (resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)),
    );
    let hue = 0;
    function drawFrame() {
      context.fillStyle = `hsl(${(hue += 6)} 30% 50%)`;
      context.fillRect(0, 0, 320, 240);
      return new Promise(requestAnimationFrame);
    }

    // The encoder starts asynchronously, and a recording that stops before then is empty.
    let hasStarted = false;
    recorder.onstart = () => (hasStarted = true);
    recorder.start();
    while (!hasStarted) await drawFrame();
    for (let frameIndex = 0; frameIndex < 30; frameIndex++) await drawFrame();
    recorder.stop();
    return [...new Uint8Array(await (await recording).arrayBuffer())];
  });
  return { name: 'clip.mp4', mimeType: 'video/mp4', buffer: Buffer.from(bytes) };
}

async function attachFiles(page: Page, files: { name: string; mimeType: string; buffer: Buffer }[]) {
  await page.getByRole('button', { name: t('chat:composer.attach') }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('chat:composer.chooseFromGallery') }).click();
  await (await fileChooser).setFiles(files);
  await page
    .getByRole('button', { name: t('chat:composer.removeAttachment', { position: files.length }) })
    .waitFor();
}

export function attachPhotos(page: Page, count: number): Promise<void> {
  return attachFiles(
    page,
    Array.from({ length: count }, (_, index) => createPhoto(index)),
  );
}

export async function attachVideo(page: Page): Promise<void> {
  await attachFiles(page, [await recordVideo(page)]);
}
