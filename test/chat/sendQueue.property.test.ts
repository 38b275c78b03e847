import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { ApiError, NETWORK_ERROR_CODE } from '../../src/api/apiError';
import { uploadMedia } from '../../src/api/media';
import { postMessage, type Message } from '../../src/api/messages';
import { installServices } from '../../src/services/services';
import { useSendQueueStore } from '../../src/stores/sendQueueStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { receiveMessage } from '../../src/sync/chat/deliverMessage';
import { enqueueMessage, startSendQueue } from '../../src/sync/chat/sendQueue';
import { storeMedia } from '../../src/utils/localMedia';
import { createUser, ECOSYSTEM_ID } from '../support/factories';
import { createFakeServices, SERVER_ADDRESS } from '../support/fakeServices';
import { createMedia, createMessage, FROM_USER } from './messageFactories';

jest.mock('../../src/api/media');
jest.mock('../../src/api/messages', () => ({
  ...jest.requireActual('../../src/api/messages'),
  postMessage: jest.fn(),
}));

const LATENCY_MS = 200;
const CONVERSATION_IDS = ['press', 'shift'];
const session = { serverAddress: SERVER_ADDRESS, token: 'token-1', user: createUser() };

const faultArbitrary = fc.constantFrom(
  'none',
  'requestLost',
  'responseLost',
  'onlyEventArrives',
  'overloaded',
  'mediaDeleted',
);
const stepArbitrary = fc.oneof(
  fc.record({
    kind: fc.constant('send'),
    conversationId: fc.constantFrom(...CONVERSATION_IDS),
    attachmentCount: fc.nat(2),
    isRefused: fc.boolean(),
  }),
  fc.record({ kind: fc.constant('wait'), durationMs: fc.constantFrom(50, 150, 400, 3_000) }),
  fc.record({ kind: fc.constant('restart') }),
);

const createError = (code: string, status: number | null) => new ApiError({ code, status, message: code });
const waitForNetwork = () => new Promise((resolve) => setTimeout(resolve, LATENCY_MS / 2));

/** Each request consumes the next fault. A request that has left the phone arrives even if the app is killed. */
function simulateServer(faults: string[], sourceUrisByName: Map<string, string>): Message[] {
  const messages: Message[] = [];
  const mediaIds = new Set<string>();

  async function simulateRequest<Result>(
    signal: AbortSignal | undefined,
    handle: (fault?: string) => Result,
  ) {
    const fault = faults.shift();
    await waitForNetwork();
    if (fault === 'requestLost') throw createError(NETWORK_ERROR_CODE, null);
    if (fault === 'overloaded') throw createError('rate_limited', 429);
    if (fault === 'mediaDeleted') mediaIds.clear();
    const result = handle(fault);
    await waitForNetwork();
    if (signal?.aborted || fault === 'responseLost' || fault === 'onlyEventArrives')
      throw createError(NETWORK_ERROR_CODE, null);
    return result;
  }

  jest.mocked(uploadMedia).mockImplementation((_ecosystemId, { fileName }, options) => {
    const mediaId = sourceUrisByName.get(fileName) ?? 'deleted file';
    return simulateRequest(options?.signal, () => mediaIds.add(mediaId) && createMedia(mediaId));
  });
  jest
    .mocked(postMessage)
    .mockImplementation(({ attachmentIds = [], conversationId, clientId, body }, signal) =>
      simulateRequest(signal, (fault) => {
        const stored = messages.find((message) => message.clientId === clientId);
        if (stored) return stored;
        if (body?.endsWith('refused')) throw createError('forbidden', 403);
        if (!attachmentIds.every((id) => mediaIds.has(id))) throw createError('media_not_found', 404);
        const attachments = attachmentIds.map(createMedia);
        const message = createMessage(messages.length, {
          ...FROM_USER,
          conversationId,
          clientId,
          body,
          attachments,
        });
        messages.push(message);
        if (fault === 'onlyEventArrives') receiveMessage(message);
        return message;
      }),
    );
  return messages;
}

async function restartQueue() {
  useSessionStore.setState({ session: null });
  await startSendQueue(session);
  useSessionStore.setState({ session });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('under any failures and restarts, each accepted message arrives once, complete and in order', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 25, size: 'max' }),
    fc.array(faultArbitrary, { maxLength: 30, size: 'max' }),
    async (steps, faults) => {
      const services = createFakeServices('');
      installServices(services);
      await AsyncStorage.clear();
      const serverMessages = simulateServer([...faults], services.fileStorage.sourceUrisByName);
      const sent: { conversationId: string; body: string; uris: string[]; isRefused: boolean }[] = [];
      await restartQueue();

      for (const [index, step] of steps.entries()) {
        if (step.kind === 'wait') await jest.advanceTimersByTimeAsync(step.durationMs);
        if (step.kind === 'restart') await restartQueue();
        if (step.kind !== 'send') continue;
        const body = `${index} ${step.isRefused ? 'refused' : 'accepted'}`;
        const uris = Array.from(
          { length: step.attachmentCount },
          (_, attachmentIndex) => `photo-${index}-${attachmentIndex}`,
        );
        const attachments = await Promise.all(
          uris.map((uri) => storeMedia({ uri, mime: 'image/jpeg', width: 1, height: 1 })),
        );
        const destination = {
          ecosystemId: ECOSYSTEM_ID,
          conversationId: step.conversationId,
          threadId: null,
        };
        await enqueueMessage(session, { ...destination, body, attachments, quote: null, isCommand: false });
        sent.push({ ...step, body, uris });
      }
      await jest.runAllTimersAsync();
      await restartQueue();

      const refused = sent.filter(({ isRefused }) => isRefused);
      for (const id of CONVERSATION_IDS) {
        const received = serverMessages.filter(({ conversationId }) => conversationId === id);
        const expected = sent.filter(({ conversationId, isRefused }) => conversationId === id && !isRefused);
        expect(received.map(({ body, attachments }) => [body, attachments.map((media) => media.id)])).toEqual(
          expected.map(({ body, uris }) => [body, uris]),
        );
      }
      expect(useSendQueueStore.getState().messages).toMatchObject(
        refused.map(({ body }) => ({ body, state: 'failed' })),
      );
      expect([...services.fileStorage.sourceUrisByName.values()]).toEqual(
        refused.flatMap(({ uris }) => uris),
      );
    },
  );

  await fc.assert(property, { seed: 8, numRuns: 100 });
}, 120_000);
