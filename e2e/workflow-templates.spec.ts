import { createEmptyPlant, expect, getButton, openDrawerEntry, test } from './support';
import { createWorkflowPlant, STEPS } from './workflow-steps';

test('an admin writes a template, reorders its steps and publishes it', async ({ openDevice }) => {
  const { ecosystem, admin } = await createEmptyPlant();
  const { page } = await openDevice(admin);
  await openDrawerEntry(page, 'workflowTemplates');
  await getButton(page, 'New template').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Belt check');

  for (const [type, label] of [
    [/^Photo/, 'Photograph the belt'],
    [/^Instruction/, 'Stop the belt'],
  ] as const) {
    await getButton(page, 'Add step').click();
    await page.getByRole('dialog').getByRole('button', { name: type }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill(label);
    await getButton(page, 'Done').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await getButton(page, /Stop the belt/).click();
  await getButton(page, 'Move up').click();
  await getButton(page, 'Publish version 1').click();

  await expect(page.getByText('Version 1 is published')).toBeVisible();
  const { items } = await admin.api.get(`/ecosystems/${ecosystem.id}/workflow-templates`);
  expect(items).toMatchObject([
    { status: 'published', steps: [{ label: 'Stop the belt' }, { label: 'Photograph the belt' }] },
  ]);
});

test('an admin drags a step to a new index by holding its handle', async ({ openDevice }) => {
  const { ecosystem, admin, template } = await createWorkflowPlant([
    STEPS.instruction,
    STEPS.photo,
    STEPS.choice,
  ]);
  const { page } = await openDevice(admin);
  await openDrawerEntry(page, 'workflowTemplates');
  await page.getByText(template.name).click();
  const handle = getButton(page, new RegExp(STEPS.instruction.label));
  const card = handle.locator('..');
  await handle.hover();
  const lastCardBox = await page.getByText(STEPS.choice.label).boundingBox();
  const handleBox = await handle.boundingBox();

  await page.mouse.down();
  await expect(card).not.toHaveCSS('box-shadow', 'none');
  await page.mouse.move(handleBox!.x + handleBox!.width / 2, lastCardBox!.y + lastCardBox!.height, {
    steps: 100,
  });
  await page.mouse.up();
  await getButton(page, 'Publish version 2').click();

  await expect(page.getByText('Version 2 is published')).toBeVisible();
  const { items } = await admin.api.get(`/ecosystems/${ecosystem.id}/workflow-templates`);
  expect(items[0].steps.map(({ id }) => id)).toEqual(['filter', 'cause', 'lock']);
});
