import type { AlarmNotice, Notice } from './notice.js';
import type { PushNotification } from './sender.js';
import { getLanguage, type Language, textsByLanguage } from './texts.js';

/** Three decimal places, or three significant digits for a value that those would show as 0. */
const VALUE_FORMAT = {
  maximumFractionDigits: 3,
  maximumSignificantDigits: 3,
  roundingPriority: 'morePrecision',
} as const;

function joinParts(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function renderAlarm(notice: AlarmNotice, language: Language): PushNotification {
  const { ecosystemId, alarmId, reason, severity, value, threshold, unit } = notice;
  const texts = textsByLanguage[language];
  const formatValue = (number: number) =>
    `${number.toLocaleString(language, VALUE_FORMAT)} ${unit ?? ''}`.trim();
  const description = notice.code === 'heartbeat_timeout' ? texts.botSilent : notice.title;
  const body = joinParts(
    description,
    value !== null && formatValue(value),
    threshold !== null && texts.formatLimit(formatValue(threshold)),
  );
  return {
    title: joinParts(
      texts[severity],
      (reason === 'reminder' || reason === 'escalated') && texts[reason],
      notice.asset,
    ),
    body: body || texts.alarm,
    channel: severity === 'critical' ? 'critical_alarms' : 'warning_alarms',
    collapseKey: `alarm:${alarmId}`,
    data: { kind: 'alarm', ecosystemId, alarmId },
  };
}

function renderNotice(notice: Notice, language: Language): PushNotification {
  const texts = textsByLanguage[language];
  switch (notice.kind) {
    case 'alarm':
      return renderAlarm(notice, language);
    case 'alarm_summary':
      return {
        title: notice.ecosystemName,
        body: texts.formatWarningCount(notice.warningCount),
        channel: 'warning_alarms',
        collapseKey: `alarm_summary:${notice.ecosystemId}`,
        data: { kind: 'alarm_summary', ecosystemId: notice.ecosystemId },
      };
    case 'message': {
      const { senderName, excerpt, ...data } = notice;
      const collapseKey = `message:${notice.messageId}`;
      return { title: senderName, body: excerpt || texts.attachment, channel: 'messages', collapseKey, data };
    }
    case 'run': {
      const { name, asset, ...data } = notice;
      const collapseKey = `run:${notice.runId}`;
      return { title: texts.newTask, body: joinParts(name, asset), channel: 'messages', collapseKey, data };
    }
    case 'test':
      return {
        title: texts.testTitle,
        body: texts.testBody,
        channel: 'critical_alarms',
        collapseKey: 'test',
        data: notice,
      };
  }
}

/** `data.userId` lets a shared phone ignore a tap on a notification for the previous user. */
export function renderNotification(
  notice: Notice,
  recipient: { userId: string; locale: string },
): PushNotification {
  const notification = renderNotice(notice, getLanguage(recipient.locale));
  return { ...notification, data: { ...notification.data, userId: recipient.userId } };
}
