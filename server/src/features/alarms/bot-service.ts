import type { ServerContext } from '../../context.js';
import type { Queryable } from '../../database/database.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { createInputError } from '../../http/validation.js';
import { recordBotActivity } from '../bots/activity.js';
import { findCardByKey } from '../cards/queries.js';
import { assertTemplateIsLinkable } from '../workflows/template-links.js';
import { findAlarm } from './queries.js';
import { claimClientId, getRequestAlarmId, setRequestAlarmId } from './request-queries.js';
import type { BotAlarmRequest } from './request-schemas.js';
import type { Alarm } from './schemas.js';
import { type AlarmBot, raiseAlarm, resolveAlarmByKey } from './service.js';

async function assertCardLinkExists(database: Queryable, bot: AlarmBot, request: BotAlarmRequest) {
  const { cardKey, fieldKey } = request;
  if (!cardKey) {
    if (fieldKey) throw createInputError('fieldKey', 'requires cardKey');
    return;
  }
  const card = await findCardByKey(database, bot.id, cardKey);
  if (!card) throw createInputError('cardKey', `this bot has no card ${JSON.stringify(cardKey)}`);
  if (fieldKey && !card.fields.some((field) => field.key === fieldKey)) {
    throw createInputError('fieldKey', `the card has no field ${JSON.stringify(fieldKey)}`);
  }
}

async function applyRequest(transaction: Transaction, bot: AlarmBot, request: BotAlarmRequest) {
  if (request.state === 'resolved') return resolveAlarmByKey(transaction, bot, request);

  await assertCardLinkExists(transaction, bot, request);
  await assertTemplateIsLinkable(transaction, bot.ecosystemId, request.workflowTemplateId);
  return raiseAlarm(transaction, bot, request);
}

/** A post with a known `clientId` changes nothing and returns its alarm as it is now. */
async function applyRequestOnce(transaction: Transaction, bot: AlarmBot, request: BotAlarmRequest) {
  const { clientId } = request;
  if (clientId && !(await claimClientId(transaction, bot.id, clientId))) {
    const alarmId = await getRequestAlarmId(transaction, bot.id, clientId);
    return alarmId ? findAlarm(transaction, alarmId) : null;
  }

  const alarm = await applyRequest(transaction, bot, request);
  if (clientId && alarm) await setRequestAlarmId(transaction, bot.id, clientId, alarm.id);
  return alarm;
}

export async function postBotAlarm(
  context: ServerContext,
  bot: AlarmBot,
  request: BotAlarmRequest,
): Promise<Alarm | null> {
  const alarm = await runTransaction(context, (transaction) => applyRequestOnce(transaction, bot, request));
  recordBotActivity(context, bot.id, {
    kind: request.state === 'resolved' ? 'alarm_resolved' : 'alarm_raised',
    subject: alarm?.title ?? request.asset,
  });
  return alarm;
}
