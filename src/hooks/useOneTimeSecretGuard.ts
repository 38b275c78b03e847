import { useState } from 'react';

import { useDiscardGuard } from './useDiscardGuard';

/** Asks before a view of a secret that is shown once is left. Spread `sheetProps` onto a `ConfirmSheet`. */
export function useOneTimeSecretGuard(onDone: () => void) {
  const { allowLeaving, sheetProps: guard } = useDiscardGuard(true);
  const [isCloseRequested, setIsCloseRequested] = useState(false);

  function closeView() {
    allowLeaving();
    onDone();
  }

  function cancelLeaving() {
    setIsCloseRequested(false);
    guard.onClose();
  }

  function confirmLeaving() {
    setIsCloseRequested(false);
    if (guard.isVisible) guard.onDiscard();
    else closeView();
  }

  return {
    closeView,
    requestClose: () => setIsCloseRequested(true),
    sheetProps: {
      isVisible: isCloseRequested || guard.isVisible,
      onClose: cancelLeaving,
      onConfirm: confirmLeaving,
    },
  };
}
