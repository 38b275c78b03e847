import {
  cancelSheet,
  captureScreen,
  createEmptyPlant,
  createPlant,
  fillInput,
  getButton,
  openDrawerEntry,
  pressButton,
  t,
  test,
} from '../support';

test('card templates: from the first field to a bot', async ({ openDevice }) => {
  const { admin } = await createPlant();
  const { page } = await openDevice(admin);
  const press = (key: string) => getButton(page, t(key)).click();
  const fill = (key: string, text: string) => fillInput(page, t(key), text);
  const selectTab = (key: string) => page.getByRole('tab', { name: t(key) }).click();

  await openDrawerEntry(page, 'cardTemplates');
  await page.getByText(t('cardTemplates:list.emptyTitle')).waitFor();
  await captureScreen(page, 'card-templates/empty');

  await press('cardTemplates:list.new');
  await press('common:actions.save');
  await captureScreen(page, 'card-templates/new');

  await fill('cardTemplates:editor.name', 'Hydraulic unit');
  await press('cardTemplates:field.new');
  await fill('cardTemplates:field.label', 'Oil temperature');
  await fill('cardTemplates:unit', '°C');
  await selectTab('cardTemplates:field.displayTypes.gauge');
  await press('cardTemplates:rule.new');
  await fill('cardTemplates:rule.threshold', '80');
  await captureScreen(page, 'card-templates/limit');

  await press('cardTemplates:rule.add');
  await captureScreen(page, 'card-templates/field');

  await press('cardTemplates:field.add');
  await press('cardTemplates:field.new');
  await fill('cardTemplates:field.label', 'Pressure');
  await fill('cardTemplates:unit', 'bar');
  await selectTab('cardTemplates:field.displayTypes.trend');
  await press('cardTemplates:field.add');
  await selectTab('cardTemplates:editor.sections.actions');
  await press('cardTemplates:action.new');
  await fill('cardTemplates:action.label', 'Reset counter');
  await captureScreen(page, 'card-templates/action');

  await selectTab('cardTemplates:action.inputTypes.number');
  await press('cardTemplates:action.add');
  await captureScreen(page, 'card-templates/action-invalid');
  await selectTab('cardTemplates:action.inputTypes.none');

  await press('cardTemplates:action.add');
  await selectTab('cardTemplates:editor.sections.fields');
  await captureScreen(page, 'card-templates/editor');

  await getButton(page, t('ui:reorder.handle', { name: 'Pressure' })).click();
  await captureScreen(page, 'card-templates/row-menu');
  await cancelSheet(page);
  await pressButton(page, t('cardTemplates:editor.staleAfter'));
  await captureScreen(page, 'card-templates/stale-after');
  await cancelSheet(page);

  await press('common:actions.save');
  await press('cardTemplates:attach.title');
  await page.getByRole('radio', { name: /Press-07/ }).click();
  await captureScreen(page, 'card-templates/attach');

  await press('cardTemplates:attach.confirm');
  await page.getByTestId('readings-request').waitFor();
  await captureScreen(page, 'card-templates/request');

  await press('cardTemplates:detach.confirm');
  await page.getByText(t('cardTemplates:detach.description')).waitFor();
  await captureScreen(page, 'card-templates/detach');

  await cancelSheet(page);
  await captureScreen(page, 'card-templates/detail');

  await press('cardTemplates:attach.title');
  await captureScreen(page, 'card-templates/attach-no-bots');
  await cancelSheet(page);
  await press('cardTemplates:delete.confirm');
  await captureScreen(page, 'card-templates/delete');
  await cancelSheet(page);

  await press('common:actions.back');
  await captureScreen(page, 'card-templates/list');
});

test('card templates: loading and offline', async ({ openDevice }) => {
  const { page, delayRequests, goOffline } = await openDevice((await createEmptyPlant()).admin);
  const resumeRequests = await delayRequests('GET /ecosystems/:id/card-templates');
  await openDrawerEntry(page, 'cardTemplates');
  await captureScreen(page, 'card-templates/loading');

  await goOffline();
  await resumeRequests();
  await page.getByText(t('common:errors.network_error')).waitFor();
  await captureScreen(page, 'card-templates/offline');
});
