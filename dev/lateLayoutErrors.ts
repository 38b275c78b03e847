const LATE_LAYOUT_MESSAGE = 'not enough layouts';

/**
 * react-native-web calls `onLayout` from a timer, with the props from before that timer. If the row has left
 * the list meanwhile, FlashList throws on its index. Nothing depends on that event, and React Native does not
 * deliver it, so the preview drops the error.
 */
export function ignoreLateLayoutErrors(): void {
  window.addEventListener(
    'error',
    (event) => {
      if (!(event instanceof ErrorEvent && event.message.includes(LATE_LAYOUT_MESSAGE))) return;
      event.preventDefault();
      event.stopImmediatePropagation();
    },
    { capture: true },
  );
}
