import { Linking } from 'react-native';

import { i18n } from '../../i18n';
import { showToast } from '../ui';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast(i18n.t('chat:message.linkFailed'), { tone: 'critical' }));
}
