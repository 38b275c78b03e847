import { showToast } from '../../components/ui';
import { i18n } from '../../i18n';
import { reportError } from '../../services/reportError';

export function showSaveFailure(error: unknown): void {
  reportError(error, 'Storing the draft of a run');
  showToast(i18n.t('workflows:run.saveFailed'), { tone: 'critical' });
}
