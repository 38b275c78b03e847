import { useEffect } from 'react';

import { showSaveFailure } from '../../hooks/workflows/showSaveFailure';
import { navigateInEcosystem, navigationRef } from '../../navigation/navigationRef';
import { listRunDrafts } from '../../stores/runDraftStore';
import { recoverInterruptedPick } from '../../sync/workflows/draftEdits';

/** If the system killed the app while a step's camera was open, keeps the photo and reopens that step. */
export function InterruptedPickRecovery() {
  useEffect(() => {
    const draft = listRunDrafts().find(({ pickerStepId }) => pickerStepId !== null);
    if (!draft) return;

    const { ecosystemId, runId } = draft;
    recoverInterruptedPick(draft)
      .catch(showSaveFailure)
      .finally(() => navigateInEcosystem(ecosystemId, () => navigationRef.navigate('Run', { runId })));
  }, []);
  return null;
}
