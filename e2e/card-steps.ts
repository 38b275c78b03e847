import type { Page } from '@playwright/test';

import { openChat } from './chat-steps';
import type { TestBot } from './support';

export const RESET_ACTION = { id: 'reset', label: 'Reset counter', command: 'reset' };
export const SPEED_ACTION = {
  id: 'speed',
  label: 'Set speed',
  command: 'speed',
  description: 'Press-07 will change speed straight away.',
  input: { type: 'number', min: 10, max: 60, unit: 'strokes/min' },
};

export function postPressCard(bot: TestBot, overrides = {}) {
  return bot.api.post('/bot/cards', {
    key: 'press',
    title: 'Press-07 status',
    fields: [
      {
        key: 'oil',
        label: 'Oil temperature',
        unit: '°C',
        displayType: 'trend',
        decimalPlaces: 0,
        alarmRules: [
          { direction: 'above', threshold: 80, severity: 'critical', title: 'Oil temperature high' },
        ],
      },
      {
        key: 'pressure',
        label: 'Pressure',
        unit: 'bar',
        displayType: 'gauge',
        min: 0,
        max: 250,
        decimalPlaces: 0,
      },
      { key: 'parts', label: 'Parts this shift', displayType: 'progress', max: 1_800 },
      { key: 'state', label: 'State' },
    ],
    actions: [RESET_ACTION, SPEED_ACTION],
    ...overrides,
  });
}

export async function openBotChat(page: Page, bot: TestBot): Promise<void> {
  await openChat(page, bot.name);
  await page.getByTestId('card').first().waitFor();
}
