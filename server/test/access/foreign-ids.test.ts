import { expect, test } from 'vitest';
import { createAccessFixture } from './access-fixture.js';
import { foreignIdTable } from './foreign-id-table.js';
import { listPropertyNames, operations } from './openapi.js';
import { sendRouteRequest } from './send-request.js';

/** These name nothing that belongs to an ecosystem. */
const UNSCOPED_PROPERTIES = ['clientId', 'userId', 'actionId'];
/** This one selects the request's ecosystem, so the route table covers it. */
const SELECTING_PROPERTY = 'POST /messages conversationId';

const cases = Object.entries(foreignIdTable).flatMap(([route, builders]) =>
  Object.entries(builders).map(
    ([property, buildRequest]) => [`${route} ${property}`, route, buildRequest] as const,
  ),
);

test('the table has every ID that a request body in openapi.json can hold', () => {
  const idProperties = operations.flatMap(({ route, operation }) =>
    listPropertyNames(operation.requestBody)
      .filter((name) => /Ids?$/.test(name) && !UNSCOPED_PROPERTIES.includes(name))
      .map((name) => `${route} ${name}`),
  );

  const coveredProperties = [SELECTING_PROPERTY, ...cases.map(([name]) => name)];
  expect(idProperties.filter((name) => !coveredProperties.includes(name))).toEqual([]);
});

// The caller is an admin of both ecosystems, so only the ecosystem of the ID can be the reason for a refusal.
test.each(cases)("%s is accepted only from the request's ecosystem", async (_name, route, buildRequest) => {
  const own = await createAccessFixture();
  const foreign = await createAccessFixture(own.setupAdmin);
  const caller = route.includes(' /bot/') ? own.bot : own.setupAdmin;

  const foreignResponse = await sendRouteRequest(caller, route, await buildRequest(own, foreign));
  const ownResponse = await sendRouteRequest(caller, route, await buildRequest(own, own));

  expect(foreignResponse.status).toBeOneOf([400, 404, 409]);
  expect(ownResponse.ok, ownResponse.text).toBe(true);
});
