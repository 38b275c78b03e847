import { getBody } from '../support/clients.js';
import type { AccessFixture } from './access-fixture.js';
import { createAlarm, createBot } from './entities.js';
import { createListPolicy, MEMBERS, type RouteTable, SUPERVISORS } from './policies.js';

const SHELVING = { durationMinutes: 60, reason: 'Sensor fault' };

function prepareAlarm(body?: object) {
  return async (fixture: AccessFixture) => ({ id: (await createAlarm(fixture)).id, body });
}

async function prepareAlarmList(fixture: AccessFixture) {
  await createAlarm(fixture, { severity: 'critical' });
  return { id: fixture.ecosystemId };
}

export const alarmRoutes: RouteTable = {
  'GET /me/critical-alarms': [createListPolicy(MEMBERS), prepareAlarmList],
  'GET /ecosystems/{id}/alarms': [createListPolicy(MEMBERS), prepareAlarmList],
  'GET /ecosystems/{id}/alarm-assets': [
    createListPolicy(MEMBERS),
    async (fixture) => {
      const { code } = await createAlarm(fixture);
      await getBody(fixture.bot.post('/bot/alarms', { state: 'resolved', code }));
      return { id: fixture.ecosystemId };
    },
  ],
  'GET /ecosystems/{id}/alarm-report': [SUPERVISORS, prepareAlarmList],
  'GET /ecosystems/{id}/alarm-report/csv': [SUPERVISORS, prepareAlarmList],
  'GET /alarms/{id}': [MEMBERS, prepareAlarm()],
  'POST /alarms/{id}/ack': [MEMBERS, prepareAlarm({})],
  'POST /alarms/{id}/comments': [MEMBERS, prepareAlarm({ comment: 'On my way' })],
  'POST /alarms/{id}/escalate': [SUPERVISORS, prepareAlarm({})],
  'POST /alarms/{id}/shelve': [SUPERVISORS, prepareAlarm(SHELVING)],
  'POST /alarms/{id}/unshelve': [
    SUPERVISORS,
    async (fixture) => {
      const { id } = await createAlarm(fixture);
      await getBody(fixture.setupAdmin.post(`/alarms/${id}/shelve`, SHELVING));
      return { id };
    },
  ],
  'POST /alarms/{id}/close': [
    SUPERVISORS,
    async (fixture) => {
      const bot = await createBot(fixture);
      const { id } = await createAlarm({ bot });
      await getBody(fixture.setupAdmin.post(`/bots/${bot.id}/revoke`));
      return { id, body: { reason: 'Machine removed' } };
    },
  ],
};
