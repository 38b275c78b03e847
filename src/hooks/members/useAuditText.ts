import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { AuditEntry } from '../../api/ecosystemSettings';
import { useFormatter } from '../../utils/formatter';

/** Returns the description of an entry of the admin log. */
export function useAuditText({ action, subjectName, details }: AuditEntry): string {
  const { t } = useTranslation(['members', 'common']);
  const { formatDuration } = useFormatter();

  if (action === 'member_profile_changed' && !details.profile) {
    return t('log.profileCleared', { name: subjectName });
  }
  if (action === 'auto_escalation_changed' && !details.autoEscalationSeconds) return t('log.escalationOff');

  return t(`log.actions.${action}`, {
    defaultValue: t('log.unknownAction', { name: subjectName }),
    replace: {
      ...details,
      name: subjectName,
      role: details.role && t(`common:roles.${details.role}`),
      duration: formatDuration((details.autoEscalationSeconds ?? 0) * millisecondsInSecond),
    },
  });
}
