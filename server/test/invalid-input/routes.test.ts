import { expect, test } from 'vitest';
import '../support/push.js';
import { testServer } from '../support/test-server.js';
import { waitForDueJobs } from '../support/time.js';
import { listInvalidValues } from './invalid-values.js';
import { listTargets, type Operation, operations, type Target } from './operations.js';
import { type ApiRequest, sendRequest } from './send-request.js';
import { createValidRequest } from './valid-requests.js';

const OPERATION_TIMEOUT_MS = 180_000;
const { database, botGateway } = testServer.context;
botGateway.rateLimiter.points = Number.MAX_SAFE_INTEGER;

/** Flattens the body, which for readings means one field per reading. */
async function createValidForm(operation: Operation): Promise<ApiRequest> {
  const { body, ...request } = await createValidRequest(operation);
  const { readings = [], ...fields } = body as { readings?: { key: string; value: number }[] };
  return {
    ...request,
    form: { ...fields, ...Object.fromEntries(readings.map(({ key, value }) => [key, value])) },
  };
}

function listRequestTargets(operation: Operation, { params, query, body, form }: ApiRequest): Target[] {
  const targets = [
    ...listTargets(operation.paramsSchema, params, ['params']),
    ...listTargets(operation.querySchema, query, ['query']),
    ...(body ? listTargets(operation.bodySchema, body, ['body']) : []),
    ...(form ? listTargets(operation.bodySchema, form, ['form']) : []),
  ];
  return targets.filter(({ path }) => path.length > 1 || path[0] === 'body');
}

/** Replaces one value at a time in a valid request, and describes each mutation that got a 5xx. */
async function findServerErrors(operation: Operation, createRequest: typeof createValidRequest) {
  const validResponse = await sendRequest(operation, await createRequest(operation));
  expect(validResponse.status, `valid-requests.ts: ${validResponse.text}`).toBeLessThan(300);

  const failures: string[] = [];
  let request = await createRequest(operation);
  for (const [index, target] of listRequestTargets(operation, request).entries()) {
    for (const jsonText of listInvalidValues(target, index)) {
      const { status } = await sendRequest(operation, request, { path: target.path, jsonText });
      if (status >= 500) failures.push(`${target.path.join('.')} = ${jsonText.slice(0, 60)}: ${status}`);
      if (status === 429) await database.execute('delete from rate_limits');
      if (status < 300 && operation.method !== 'GET') request = await createRequest(operation);
    }
  }
  return failures;
}

// Reads come last, so that they return the unusual values that the writes have stored.
const orderedOperations = operations.toSorted(
  (a, b) => Number(a.method === 'GET') - Number(b.method === 'GET'),
);

test.each(orderedOperations)(
  'no input gives $id a server error',
  async (operation) => expect(await findServerErrors(operation, createValidRequest)).toEqual([]),
  OPERATION_TIMEOUT_MS,
);

test.each(operations.filter((operation) => operation.acceptsForm))(
  'no form input gives $id a server error',
  async (operation) => expect(await findServerErrors(operation, createValidForm)).toEqual([]),
  OPERATION_TIMEOUT_MS,
);

test('no accepted input makes a job fail', async () => {
  await waitForDueJobs();

  expect(testServer.logLines.filter((line) => line.includes('Failed task'))).toEqual([]);
});
