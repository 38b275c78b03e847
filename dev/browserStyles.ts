const BROWSER_STYLES = `
  /* A multiline field grows with its text. */
  textarea { field-sizing: content; }

  /* Focusing a field in a sheet that is still sliding in must not scroll the sheet's container. */
  [style*='overflow: hidden'] { overflow: clip !important; }

  /* An unchecked expo-checkbox is transparent on a phone, and white in its web version. */
  input[type='checkbox']:not(:checked) + div { background-color: transparent; }
`;

/** Makes the browser lay out views as a phone does. */
export function injectBrowserStyles(): void {
  const style = document.createElement('style');
  style.textContent = BROWSER_STYLES;
  document.head.append(style);
}
