import { sendRequestTo } from '../../src/api/http';
import { installServices } from '../../src/services/services';
import { getRetryDelayMs } from '../../src/utils/retryDelay';
import { ErrorResponse, server, SERVER_ADDRESS, services } from '../support';

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

test.each([
  [0, 500],
  [3, 4_000],
  [20, 15_000],
])('after %i failures the shortest delay is %i ms', (failureCount, expectedDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(getRetryDelayMs(failureCount)).toBe(expectedDelayMs);
});

test("a response's Retry-After is added to the delay", async () => {
  installServices(services);
  server.handle('POST /messages', new ErrorResponse(429, 'rate_limited', { retryAfterSeconds: 60 }));
  const request = sendRequestTo({ serverAddress: SERVER_ADDRESS }, { method: 'post', url: '/messages' });
  const error = await request.catch((reason: unknown) => reason);
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(getRetryDelayMs(0, error)).toBe(60_500);
});
