import type { BrowserContext } from '@playwright/test';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. react-native-web drops both font scaling props, so they are read from React's tree. */
function scaleText(fontScale: number): void {
  function getScaleLimit(element: HTMLElement): number | undefined {
    const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1];
    for (let fiber = hostFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return undefined;
  }

  function applyScale(element: HTMLElement, scale: number): void {
    element.style.setProperty('text-size-adjust', `${scale * 100}%`);
  }

  new MutationObserver(() => {
    applyScale(document.documentElement, fontScale);
    for (const element of document.querySelectorAll<HTMLElement>('[dir], input, textarea')) {
      applyScale(element, Math.min(fontScale, getScaleLimit(element) ?? fontScale));
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Imitates the phone's font size setting: text and line height grow by `fontScale`, icons and boxes do not. */
export async function emulateFontScale(context: BrowserContext, fontScale: number): Promise<void> {
  await context.addInitScript(scaleText, fontScale);

  // The `Dimensions` module of react-native-web has a constant `fontScale` and no setter.
  await context.route(/\.(js|bundle)(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
}
