import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Asks before a screen with unsaved input is left. Render `<DiscardSheet {...sheetProps} />` with it. */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    /** Call it after a successful save, before navigating away. */
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    sheetProps: {
      isVisible: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onDiscard: () => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      },
    },
  };
}
