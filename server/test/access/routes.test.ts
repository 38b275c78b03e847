import { expect, test } from 'vitest';
import { createAccessFixture } from './access-fixture.js';
import { accountRoutes } from './account-routes.js';
import { alarmRoutes } from './alarm-routes.js';
import { botRoutes } from './bot-routes.js';
import { conversationRoutes } from './conversation-routes.js';
import { operations } from './openapi.js';
import { sendRouteRequest } from './send-request.js';
import { workflowRoutes } from './workflow-routes.js';

const routeTable = {
  ...accountRoutes,
  ...alarmRoutes,
  ...botRoutes,
  ...conversationRoutes,
  ...workflowRoutes,
};

function getOutcome({ ok, status, body, text }) {
  if ([401, 403, 404].includes(status)) return status;
  if (!ok) return `${status} ${text}`;
  const entries = body.items ?? (body.messages && [...body.conversations, ...body.messages]);
  return entries?.length === 0 ? 'empty' : 'allowed';
}

test('the access table has exactly the routes of openapi.json', () => {
  expect(Object.keys(routeTable).sort()).toEqual(operations.map(({ route }) => route).sort());
});

test.each(Object.entries(routeTable))(
  '%s admits only its callers',
  async (route, [policy, prepareRequest]) => {
    const fixture = await createAccessFixture();

    const outcomes = {};
    for (const [callerName, caller] of Object.entries(fixture.callers)) {
      const request = (await prepareRequest?.(fixture, caller)) ?? {};
      outcomes[callerName] = getOutcome(await sendRouteRequest(caller, route, request));
    }

    expect(outcomes).toEqual(policy);
  },
);
