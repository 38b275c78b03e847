import type { Services } from '../../src/services/services';
import { createFakePush } from './fakePush';
import type { MediaSource } from '../../src/services/videoLoader';
import { createFakeFileStorage } from './fakeFileStorage';

export const SERVER_ADDRESS = 'https://plant.example';

/** In-memory device services. Every function is a jest mock. */
export function createFakeServices(serverOrigin: string) {
  const tokens = new Map<string, string>();

  return {
    alarmSound: { play: jest.fn(async () => {}) },
    crashReporting: { recordError: jest.fn() },
    fileSharing: {
      shareCsv: jest.fn(async (_fileName: string, _content: ArrayBuffer) => {}),
      deleteSharedFiles: jest.fn(),
    },
    fileStorage: createFakeFileStorage(),
    push: createFakePush(),
    systemSettings: { open: jest.fn(async () => {}) },
    tokenStorage: {
      getItem: jest.fn(async (key: string) => tokens.get(key) ?? null),
      setItem: jest.fn(async (key: string, value: string) => void tokens.set(key, value)),
      removeItem: jest.fn(async (key: string) => void tokens.delete(key)),
    },
    videoLoader: {
      resolveSource: jest.fn(async (source: MediaSource) => source),
      createPoster: jest.fn(async ({ uri }: MediaSource) => ({ uri: `${uri}#poster` })),
    },
    defaultServerAddress: SERVER_ADDRESS,
    resolveServerOrigin: jest.fn((_origin: string) => serverOrigin),
  } satisfies Services;
}
