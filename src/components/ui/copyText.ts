import { setStringAsync } from 'expo-clipboard';

import { i18n } from '../../i18n';
import { showToast } from './toast';

/** Copies `text` to the clipboard and reports the outcome in a toast. */
export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showToast(i18n.t('ui:clipboard.copied'), { tone: 'ok' });
  else showToast(i18n.t('ui:clipboard.failed'), { tone: 'critical' });
}
