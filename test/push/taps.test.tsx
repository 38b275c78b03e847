import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import { useSessionStore } from '../../src/stores/sessionStore';
import { createAlarm } from '../alarms/alarmFactories';
import { EMPTY_MESSAGE_PAGE } from '../chat/messageFactories';
import { createConversation } from '../conversations/conversationFactories';
import {
  createEcosystem,
  ECOSYSTEM_ID,
  renderApp,
  renderScreen,
  server,
  services,
  USER_ID,
} from '../support';

const ALARM_TARGET = { kind: 'alarm', alarmId: 'alarm-1', ecosystemId: ECOSYSTEM_ID, userId: USER_ID };

const getRouteNames = () => navigationRef.getRootState().routes.map((route) => route.name);

test('a launching tap that is delivered twice opens one Alarm detail in its ecosystem', async () => {
  const tap = { id: 'launch', data: { ...ALARM_TARGET, ecosystemId: 'paint-shop' } };
  services.push.emitTap(tap);
  services.push.emitTap(tap);
  const ecosystems = [createEcosystem(), createEcosystem({ id: 'paint-shop', name: 'Paint shop' })];

  await renderApp({ ecosystems, selectedEcosystemId: null });

  await waitFor(() => expect(getRouteNames()).toEqual(['Inbox', 'AlarmDetail']));
  expect(useSessionStore.getState().selectedEcosystemId).toBe('paint-shop');
});

test("a tap on the previous user's notification opens nothing", async () => {
  await renderApp();

  await act(async () =>
    services.push.emitTap({ id: 'foreign', data: { ...ALARM_TARGET, userId: 'j.weber' } }),
  );

  expect(getRouteNames()).toEqual(['Inbox']);
});

test('the push of an alarm that the socket has not delivered shows while the app is open', async () => {
  await renderApp();

  const [shouldAlert] = services.push.setForegroundFilter.mock.lastCall;

  expect(shouldAlert(ALARM_TARGET)).toBe(true);
});

test('the push of an alarm that the socket has delivered shows no second banner', async () => {
  await renderApp();
  server.emit('alarm:new', createAlarm({ id: ALARM_TARGET.alarmId }));
  await screen.findByRole('button', { name: /^Critical alarm:/ });

  const [shouldAlert] = services.push.setForegroundFilter.mock.lastCall;

  expect(shouldAlert(ALARM_TARGET)).toBe(false);
});

test('a test alarm shows while the app is open', async () => {
  await renderApp();

  const [shouldAlert] = services.push.setForegroundFilter.mock.lastCall;

  expect(shouldAlert({ kind: 'test', userId: USER_ID })).toBe(true);
});

test.each([
  ['Chat', false],
  ['ChatInfo', true],
] as const)("on the %s screen, whether that chat's push shows is %s", async (screenName, expectedResult) => {
  server.handle('GET /ecosystems/:id/conversations', { items: [createConversation({ id: 'chat-1' })] });
  server.handle('GET /conversations/:id/messages', EMPTY_MESSAGE_PAGE);
  server.handle('GET /conversations/:id/members', { items: [] });
  await renderScreen(screenName, { conversationId: 'chat-1' });
  const target = {
    ...ALARM_TARGET,
    kind: 'message',
    conversationKind: 'chat',
    conversationId: 'chat-1',
    messageId: 'message-1',
  };

  const [shouldAlert] = services.push.setForegroundFilter.mock.lastCall;

  expect(shouldAlert(target)).toBe(expectedResult);
});
