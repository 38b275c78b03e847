const BROWSER_STYLES = `
  /* A multiline field grows with its text. */
  textarea { field-sizing: content; }

  /* Focusing a field in a sheet that is still sliding in must not scroll the sheet's container. */
  [style*='overflow: hidden'] { overflow: clip !important; }
`;

/** Makes the browser lay out views as a phone does. */
export function injectBrowserStyles(): void {
  const style = document.createElement('style');
  style.textContent = BROWSER_STYLES;
  document.head.append(style);
}
