import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';

/** An ecosystem with shorthands for the alarm routes. A post is a critical alarm unless it says otherwise. */
export async function createAlarmFixture() {
  const fixture = await createEcosystemFixture();
  const { ecosystemId, bot, operator } = fixture;
  const listPage = (query = '') => getBody(operator.get(`/ecosystems/${ecosystemId}/alarms?${query}`));
  return {
    ...fixture,
    postAlarm: (body = {}) => getBody(bot.post('/bot/alarms', { severity: 'critical', ...body })),
    resolveAlarm: (body = {}) => getBody(bot.post('/bot/alarms', { state: 'resolved', ...body })),
    getAlarm: (alarm) => getBody(operator.get(`/alarms/${alarm.id}`)),
    listPage,
    listAlarms: async (query = '') => (await listPage(query)).items,
  };
}

export function performAction(user, alarm, action: string, body = {}) {
  return getBody(user.post(`/alarms/${alarm.id}/${action}`, body));
}

export function getTimelineKinds(alarmDetail): string[] {
  return alarmDetail.timeline.map((entry) => entry.kind);
}
