import { openBotChat, postPressCard } from '../card-steps';
import { attachPhotos, getComposer, openChat, sendText } from '../chat-steps';
import { createConversation } from '../conversation-steps';
import { captureScreen, createPlant, goBack, pressButton, runSql, t, test } from '../support';
import { delayThenFail } from './response-faults';

const READING_AGE_MS = 18 * 60_000;

test('edge cases: cards without current values', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  await postPressCard(bot, { staleAfterSeconds: 60 });
  const values = { oil: 71, pressure: 180, parts: 940, state: 'Running' };
  const readings = Object.entries(values).map(([key, value]) => ({ key, value, ageMs: READING_AGE_MS }));
  await bot.api.post('/bot/readings', { cardKey: 'press', readings });
  const { page, restartApp, failRequests } = await openDevice(operator);
  await openBotChat(page, bot);
  await captureScreen(page, 'cards/stale');
  await page.getByTestId('card').getByText('Press-07 status').click();
  await page.getByText(t('cards:explanation.stale', { botName: bot.name })).waitFor();
  await captureScreen(page, 'cards/stale-detail');

  await runSql('update bots set is_online = false where id = $1', [bot.id]);
  await restartApp();
  await openBotChat(page, bot);
  await page.getByTestId('card').getByText(t('cards:liveness.botOffline')).waitFor();
  await captureScreen(page, 'cards/bot-offline');
  await page.getByTestId('card').getByText('Press-07 status').click();
  await page.getByText(t('cards:explanation.botOffline', { botName: bot.name })).waitFor();
  await captureScreen(page, 'cards/bot-offline-detail');

  await failRequests('GET /cards/:id', { status: 404, code: 'not_found' });
  await restartApp();
  await openChat(page, bot.name);
  await page.getByText(t('cards:unavailable')).waitFor();
  await captureScreen(page, 'cards/unavailable');
});

test('edge cases: the bot suggestion, the upload limit and lost access', async ({ openDevice }) => {
  const { ecosystem, operator, supervisor, bot } = await createPlant();
  const request = { kind: 'chat', title: 'Early shift', memberIds: [operator.id] };
  const chat = await createConversation(supervisor, ecosystem.id, request);
  const { page, failRequests } = await openDevice(operator);
  await openChat(page, bot.name);
  await getComposer(page).fill('How hot is the oil?');
  await page.getByText(t('chat:composer.askBot')).waitFor();
  await captureScreen(page, 'chat/ask-bot');

  await failRequests('POST /media', { status: 429, code: 'upload_limit_reached' });
  await attachPhotos(page, 1);
  await sendText(page, 'This is the guide rail.');
  await page.getByText(t('chat:errors.upload_limit_reached')).waitFor();
  await captureScreen(page, 'chat/upload-limit');
  await goBack(page);

  await openChat(page, chat.title);
  await pressButton(page, t('chat:header.info'));
  await page.getByText(t('conversations:info.media')).waitFor();
  const failLookup = await delayThenFail(page, new RegExp(`/conversations/${chat.id}$`));
  await supervisor.api.delete(`/conversations/${chat.id}/members/${operator.id}`);
  await page.getByText(t('conversations:info.media')).waitFor({ state: 'detached' });
  await captureScreen(page, 'conversations/info-loading');
  failLookup();
  await page.getByText(t('ui:state.error.title')).last().waitFor();
  await captureScreen(page, 'conversations/info-error');
});
