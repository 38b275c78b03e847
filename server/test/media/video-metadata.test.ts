import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';
import { createIsoMediaFile, postMedia } from '../support/media.js';

const LOCATION = '+48.1372+011.5756/';
const FILE_TYPE_BOX = createIsoMediaFile('mp42', 24);
const WEBM_HEADER = '1a45dfa3 87 4282 84 7765626d';
const { operator, ecosystemId } = await createEcosystemFixture();

function createBox(type: string, ...contents: (Buffer | string)[]): Buffer {
  const box = Buffer.concat([Buffer.alloc(8), ...contents.map((content) => Buffer.from(content))]);
  box.writeUInt32BE(box.length);
  box.write(type, 4, 'latin1');
  return box;
}

function createMp4(...boxes: Buffer[]): Buffer {
  return Buffer.concat([FILE_TYPE_BOX, ...boxes]);
}

function parseHex(text: string): Buffer {
  return Buffer.from(text.replaceAll(' ', ''), 'hex');
}

async function getStoredContent(video: Buffer): Promise<Buffer> {
  const media = await getBody(postMedia(operator, ecosystemId, video));
  return getBody(operator.get(media.url));
}

const userDataBox = createBox('udta', createBox('©xyz', LOCATION));
const movieBox = createBox('moov', userDataBox);

test.each([
  ['the user data of the movie', [movieBox]],
  [
    'the user data of a track',
    [createBox('moov', createBox('trak', createBox('udta', createBox('loci', LOCATION))))],
  ],
  ['QuickTime metadata', [createBox('moov', createBox('meta', createBox('ilst', LOCATION)))]],
  ['XMP', [createBox('uuid', '0123456789abcdef', LOCATION)]],
  ['padding', [createBox('free', movieBox)]],
  [
    'a movie that follows a box with a 64-bit size',
    [parseHex('00000001 6d646174 0000000000000012 ffff'), movieBox],
  ],
  ['a movie that extends to the end of the file', [parseHex('00000000 6d6f6f76'), userDataBox]],
  ['a movie that is truncated', [parseHex('00001000 6d6f6f76'), userDataBox]],
])('a stored MP4 has no location in %s', async (_title, boxes) => {
  const content = await getStoredContent(createMp4(...boxes));

  expect(content.toString('latin1')).not.toContain(LOCATION);
});

test("an MP4's metadata becomes padding, and every other byte keeps its offset", async () => {
  const createVideo = (metadataBox: Buffer) =>
    createMp4(
      createBox('moov', metadataBox, createBox('trak', createBox('tkhd', 'rotation'))),
      createBox('mdat', 'udta samples'),
    );

  const content = await getStoredContent(createVideo(userDataBox));

  expect(content).toEqual(createVideo(createBox('free', Buffer.alloc(26))));
});

test.each([
  ['known', '18538067 a0 1f43b675 84'],
  ['unknown', '18538067 01ffffffffffffff 1f43b675 ff'],
])('the tags of a WebM with %s element sizes become padding', async (_title, segmentAndCluster) => {
  const bytesBeforeTags = `${WEBM_HEADER} ${segmentAndCluster} a3 82 abcd 1254c367 92`;

  const content = await getStoredContent(Buffer.concat([parseHex(bytesBeforeTags), Buffer.from(LOCATION)]));

  expect(content).toEqual(parseHex(`${bytesBeforeTags} ec 0100000000000009 000000000000000000`));
});
