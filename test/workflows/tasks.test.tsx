import { screen, waitFor } from '@testing-library/react-native';

import { createAlarmDetail } from '../alarms/alarmFactories';
import { pressButton } from '../screenSteps';
import { DROP_RESPONSE, renderInboxTab, renderScreen, server } from '../support';
import { createRun, createTemplate } from './workflowFactories';

const CREATE_ROUTE = 'POST /ecosystems/:id/runs';
const QUICK_TASK = createTemplate({ id: 'quick-task', name: 'Quick task', isQuickTask: true });

test('an assignment appears live and leaves when it is reassigned', async () => {
  await renderInboxTab('Tasks');
  await screen.findByText('No open tasks');

  server.emit('run:update', createRun({ state: 'assigned' }));
  expect(await screen.findByText('Oil check')).toBeOnTheScreen();

  server.emit('run:update', createRun({ assigneeId: 'j.weber', revision: 2 }));
  expect(await screen.findByText('No open tasks')).toBeOnTheScreen();
});

async function renderNewRunFromAlarm() {
  server.handle('GET /alarms/:id', createAlarmDetail({ workflowTemplateId: 'template-2' }));
  server.handle('GET /ecosystems/:id/workflow-templates', {
    items: [createTemplate(), createTemplate({ id: 'template-2' }), QUICK_TASK],
  });
  server.handle(CREATE_ROUTE, DROP_RESPONSE);
  await renderScreen('NewRun', { alarmId: 'alarm-1' });
}

test('a run from an alarm uses the linked template', async () => {
  await renderNewRunFromAlarm();

  await pressButton('Start');

  await waitFor(() =>
    expect(server.getRequests(CREATE_ROUTE)).toMatchObject([
      { body: { templateId: 'template-2', alarmId: 'alarm-1' } },
    ]),
  );
});

test('starting a run again after a lost response repeats its clientId', async () => {
  await renderNewRunFromAlarm();
  await pressButton('Start');
  await screen.findByText('Server not reachable');

  await pressButton('Start');

  await waitFor(() => expect(server.getRequests(CREATE_ROUTE)).toHaveLength(2));
  const [firstRequest, secondRequest] = server.getRequests(CREATE_ROUTE);
  expect(firstRequest?.body.clientId).toEqual(expect.any(String));
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

test('an alarm does not offer "Quick task"', async () => {
  server.handle('GET /alarms/:id', createAlarmDetail());
  server.handle('GET /ecosystems/:id/workflow-templates', { items: [QUICK_TASK] });

  await renderScreen('NewRun', { alarmId: 'alarm-1' });

  expect(await screen.findByText('No published workflows')).toBeOnTheScreen();
});

test('a quick task without a message needs a description', async () => {
  server.handle('GET /ecosystems/:id/workflow-templates', { items: [QUICK_TASK] });
  await renderScreen('NewRun', {});

  await pressButton('Start');

  expect(await screen.findByText('Say what needs doing.')).toBeOnTheScreen();
});
