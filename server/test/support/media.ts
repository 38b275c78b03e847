import sharp from 'sharp';
import { getBody } from './clients.js';

export function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

/** Returns the header of an ISO media file with this brand, padded with zeros. */
export function createIsoMediaFile(brand: string, byteCount = 1_000): Buffer {
  const file = Buffer.alloc(byteCount);
  file.write(`\0\0\0\x18ftyp${brand}\0\0\0\0${brand}isom`, 'latin1');
  return file;
}

export function postMedia(user, ecosystemId: string, content: Buffer, fileName = 'upload') {
  return user.post(`/media?ecosystemId=${ecosystemId}`).attach('file', content, fileName);
}

export async function uploadImage(user, ecosystemId: string) {
  return getBody(postMedia(user, ecosystemId, await createImage().jpeg().toBuffer()));
}

export async function uploadBotImage(bot) {
  return getBody(bot.post('/bot/media').attach('file', await createImage().jpeg().toBuffer(), 'photo.jpg'));
}
