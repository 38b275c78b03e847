import { fireEvent, screen } from '@testing-library/react-native';

import type { Run } from '../../src/api/runs';
import { pressButton } from '../screenSteps';
import { CREATED_AT, openScreen, renderApp, server } from '../support';
import { createRun } from './workflowFactories';

/** Serves one run that stores what is sent to it. `updateRun` edits it as another user would. */
export function serveRun(overrides: Partial<Run> = {}) {
  let run = createRun(overrides);
  const updateRun = (changes: Partial<Run>) => (run = { ...run, ...changes, revision: run.revision + 1 });

  server.handle('GET /ecosystems/:id/runs', () => ({
    items: run.completedAt || run.cancelledAt ? [] : [run],
    nextCursor: null,
  }));
  server.handle('GET /runs/:id', () => run);
  server.handle('POST /runs/:id/start', () => updateRun({ state: 'in_progress' }));
  server.handle('POST /runs/:id/complete', () => updateRun({ state: 'completed', completedAt: CREATED_AT }));
  server.handle('PATCH /runs/:id', ({ body }) => {
    const answers = { ...run.answers };
    for (const stepId of Object.keys(body.answers)) {
      answers[stepId] = { ...body.answers[stepId], stepId, photos: [], answeredByName: 'Maya Okafor' };
    }
    return updateRun({ answers });
  });
  server.handle('POST /media', () => ({ id: `media-${server.getRequests('POST /media').length}` }));
  return { updateRun };
}

export async function renderRun(overrides: Partial<Run> = {}) {
  const runServer = serveRun(overrides);
  await renderApp();
  await openScreen('Run', { runId: 'run-1' });
  await screen.findByText(/^Step \d/);
  return runServer;
}

export function typeReading(text: string) {
  fireEvent.changeText(screen.getByLabelText('Reading'), text);
}

export async function finishRun() {
  await pressButton('Next');
  await pressButton('Finish');
}

export function getSentAnswers() {
  return Object.assign({}, ...server.getRequests('PATCH /runs/:id').map(({ body }) => body.answers));
}
