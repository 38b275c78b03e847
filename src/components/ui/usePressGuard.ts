import { useRef, useState } from 'react';

/** Wraps a press handler. While a promise that `onPress` returned is pending, further presses are ignored. */
export function usePressGuard(onPress: () => unknown) {
  const [isPending, setIsPending] = useState(false);
  // State updates arrive too late for two presses within one frame.
  const isPendingRef = useRef(false);

  function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { isPending, handlePress };
}
