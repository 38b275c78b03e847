import { useQuery } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';
import { useTranslation } from 'react-i18next';

import { getAlarmReportQuery, downloadAlarmCsv } from '../../api/alarmReport';
import { getServerNow } from '../../api/serverClock';
import { showErrorToast } from '../../components/ui';
import { toLanguage } from '../../i18n/languages';
import { reportError } from '../../services/reportError';
import { getServices } from '../../services/services';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';

export function useAlarmReport(dayCount: number) {
  const { t, i18n } = useTranslation('alarms');
  const ecosystem = useCurrentEcosystem();
  const reportQuery = useQuery(getAlarmReportQuery(ecosystem.id, dayCount));

  async function shareCsv() {
    const date = formatISO(getServerNow(), { representation: 'date' });
    const language = toLanguage(i18n.language);
    try {
      const content = await downloadAlarmCsv(ecosystem.id, dayCount, language);
      await getServices().fileSharing.shareCsv(t('report.fileName', { date, dayCount }), content);
    } catch (error) {
      reportError(error, 'Sharing the alarm report');
      showErrorToast(error);
    }
  }

  return { reportQuery, shareCsv };
}
