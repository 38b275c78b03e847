import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';

export const CRITICAL_ABOVE_80 = { direction: 'above', threshold: 80, severity: 'critical', deadband: 3 };

export function createOilField(overrides = {}) {
  return { key: 'oil', label: 'Oil temperature', unit: '°C', displayType: 'trend', ...overrides };
}

/** An ecosystem whose bot has the card "press" with these fields. */
export async function createCardFixture(fields: object[] = [createOilField()]) {
  const fixture = await createEcosystemFixture();
  const { bot, operator, ecosystemId } = fixture;
  const postCard = (overrides = {}) =>
    getBody(bot.post('/bot/cards', { key: 'press', title: 'Press-07 status', fields, ...overrides }));
  const card = await postCard();
  const postReadings = (readings: object[]) =>
    getBody(bot.post('/bot/readings', { cardKey: 'press', readings }));

  return {
    ...fixture,
    card,
    postCard,
    postReadings,
    postOil: (value, overrides = {}) => postReadings([{ key: 'oil', value, ...overrides }]),
    getFields: async () => (await getBody(operator.get(`/cards/${card.id}`))).fields,
    getHistory: (query = {}) =>
      getBody(operator.get(`/cards/${card.id}/history`).query({ fieldKey: 'oil', ...query })),
    listAlarms: async (stateFilter = 'open') =>
      (await getBody(operator.get(`/ecosystems/${ecosystemId}/alarms`).query({ stateFilter }))).items,
  };
}
