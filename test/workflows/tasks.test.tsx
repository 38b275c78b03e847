import { screen, waitFor } from '@testing-library/react-native';

import { createAlarmDetail } from '../alarms/alarmFactories';
import { DROP_RESPONSE, renderInboxTab, renderScreen, server } from '../support';
import { pressButton } from './runSteps';
import { createRun, createTemplate } from './workflowFactories';

const QUICK_TASK = createTemplate({ id: 'quick-task', name: 'Quick task', isQuickTask: true });

test('an assignment appears live and leaves when it is reassigned', async () => {
  await renderInboxTab('Tasks');
  await screen.findByText('No open tasks');

  server.emit('run:update', createRun({ state: 'assigned' }));
  expect(await screen.findByText('Oil check')).toBeOnTheScreen();

  server.emit('run:update', createRun({ assigneeId: 'j.weber', revision: 2 }));
  expect(await screen.findByText('No open tasks')).toBeOnTheScreen();
});

test('a run from an alarm uses the linked template, and a retry repeats its clientId', async () => {
  const alarm = createAlarmDetail({ workflowTemplateId: 'template-2' });
  server.handle('GET /alarms/:id', alarm);
  server.handle('GET /ecosystems/:id/workflow-templates', {
    items: [createTemplate(), createTemplate({ id: 'template-2' }), QUICK_TASK],
  });
  server.handle('POST /ecosystems/:id/runs', DROP_RESPONSE);
  await renderScreen('NewRun', { alarmId: alarm.id });

  await pressButton('Start');
  await screen.findByText('Server not reachable');
  await pressButton('Start');

  await waitFor(() => expect(server.getRequests('POST /ecosystems/:id/runs')).toHaveLength(2));
  const [first, second] = server.getRequests('POST /ecosystems/:id/runs');
  expect(first?.body).toMatchObject({
    templateId: 'template-2',
    alarmId: alarm.id,
    clientId: expect.any(String),
  });
  expect(second?.body).toEqual(first?.body);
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
