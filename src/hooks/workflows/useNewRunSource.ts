import { useQuery } from '@tanstack/react-query';

import { getAlarmQuery } from '../../api/alarms';
import { getMessageQuery } from '../../api/messages';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';
import { usePublishedTemplates } from './useTemplates';

/** Loads the templates and what the run starts from, as one query for a `QueryBoundary`. */
export function useNewRunSource(alarmId: string | undefined, messageId: string | undefined) {
  const templates = usePublishedTemplates(useCurrentEcosystem().id);
  const alarm = useQuery({ ...getAlarmQuery(alarmId ?? ''), enabled: alarmId !== undefined });
  const message = useQuery({ ...getMessageQuery(messageId ?? ''), enabled: messageId !== undefined });

  const { error, fetchStatus, refetch } =
    [alarm, message].find((query) => query.isEnabled && !query.data) ?? templates;
  const hasOrigin = (!alarmId || alarm.data) && (!messageId || message.data);
  // A cached list may lack the alarm's template, which the form reads only once.
  const hasTemplates =
    !templates.isFetching || templates.isFetchedAfterMount || !alarm.data?.workflowTemplateId;
  const startableTemplates = templates.data?.filter(({ isQuickTask }) => !(alarmId && isQuickTask));
  const data =
    hasOrigin && hasTemplates && startableTemplates
      ? { templates: startableTemplates, alarm: alarm.data, message: message.data }
      : undefined;
  return { data, error, fetchStatus, refetch };
}
