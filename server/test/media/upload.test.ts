import sharp from 'sharp';
import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { createAdmin, createEcosystemFixture } from '../support/fixtures.js';
import { createImage, createIsoMediaFile, postMedia, uploadBotImage } from '../support/media.js';

const MEGABYTE = 1_048_576;
const { operator, bot, ecosystemId } = await createEcosystemFixture();
const postFile = (content, fileName?) => postMedia(operator, ecosystemId, content, fileName);
const readMetadata = async (url) => sharp(await getBody(operator.get(url))).metadata();

test.each([6, 8])('a JPEG with EXIF orientation %i is stored upright', async (orientation) => {
  const media = await getBody(
    postFile(await createImage(40, 20).withMetadata({ orientation }).jpeg().toBuffer()),
  );

  expect(media).toMatchObject({ mime: 'image/jpeg', width: 20, height: 40 });
  expect(await readMetadata(media.url)).toMatchObject({ width: 20, height: 40 });
});

test('a stored photo has no location data', async () => {
  const photo = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();

  const media = await getBody(postFile(photo));

  expect((await readMetadata(media.url)).exif).toBeUndefined();
});

test('an image gets a thumbnail of at most 720 pixels', async () => {
  const media = await getBody(postFile(await createImage(2000, 1000).png().toBuffer()));

  expect(await readMetadata(media.thumbnailUrl)).toMatchObject({ width: 720, height: 360 });
});

test('the type comes from the content, not from the file name', async () => {
  const response = await postFile(await createImage().png().toBuffer(), 'clip.mp4');

  expect(response.body.mime).toBe('image/png');
});

test.each([
  ['HEIC', createIsoMediaFile('heic')],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['empty', Buffer.alloc(0)],
])('a file that is %s gets a 415', async (_name, content) => {
  const response = await postFile(content, 'photo.jpg');

  expect([response.status, response.body.error.code]).toEqual([415, 'media_unsupported']);
});

test('a truncated image gets a 415', async () => {
  const photo = await createImage(800, 800).jpeg().toBuffer();

  const response = await postFile(photo.subarray(0, photo.length / 2));

  expect(response.body.error.message).toBe('file: the image is damaged or incomplete');
});

test('an image of exactly 20 MB is accepted', async () => {
  const response = await postFile(Buffer.concat([await createImage().jpeg().toBuffer()], 20 * MEGABYTE));

  expect(response.status).toBe(201);
});

test('an image above 20 MB gets a 413 that names the limit', async () => {
  const response = await postFile(Buffer.concat([await createImage().jpeg().toBuffer()], 20 * MEGABYTE + 1));

  expect([response.status, response.body.error.message]).toEqual([
    413,
    'file: exceeds the image limit of 20 MB',
  ]);
});

test('an image above 50 megapixels gets a 413 that names the limit', async () => {
  const response = await postFile(await createImage(8000, 6400).jpeg({ quality: 1 }).toBuffer());

  expect(response.body.error.message).toBe('file: exceeds the limit of 50 megapixels');
});

test('a declared length above 200 MB is refused before the body is sent', async () => {
  const response = await operator
    .post(`/media?ecosystemId=${ecosystemId}`)
    .set({ 'Content-Type': 'multipart/form-data; boundary=x', 'Content-Length': String(201 * MEGABYTE) });

  expect(response.body.error.message).toBe('file: exceeds the video limit of 200 MB');
});

test('a video keeps the dimensions that the client states', async () => {
  const response = await operator
    .post(`/media?ecosystemId=${ecosystemId}&width=1080&height=1920`)
    .attach('file', createIsoMediaFile('mp42'), 'clip');

  expect(response.body).toMatchObject({ mime: 'video/mp4', width: 1080, height: 1920, thumbnailUrl: null });
});

test('a part with another name gets a 400 that names the expected one', async () => {
  const response = await operator
    .post(`/media?ecosystemId=${ecosystemId}`)
    .attach('photo', Buffer.from('x'), 'x');

  expect([response.status, response.body.error.details.issues[0].path]).toEqual([400, 'file']);
});

test('a non-member cannot upload into the ecosystem', async () => {
  const response = await postMedia(await createAdmin(), ecosystemId, await createImage().jpeg().toBuffer());

  expect(response.status).toBe(404);
});

test('a bot can upload an image', async () => {
  expect(await uploadBotImage(bot)).toMatchObject({ mime: 'image/jpeg', width: 40, height: 20 });
});
