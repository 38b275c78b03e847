import { View, type ViewProps } from 'react-native';

import type { Alarm } from '../../api/alarms';
import { severityGradients, useTheme, type StatusTone, type TextTone } from '../../theme';
import { needsAcknowledgement } from '../../utils/alarmRules';
import { SeverityGradient } from '../ui';

export function hasGradientFill(alarm: Alarm): boolean {
  return needsAcknowledgement(alarm) && !alarm.shelvedUntil;
}

function getTint(alarm: Alarm): StatusTone {
  return alarm.state === 'resolved' || alarm.shelvedUntil ? 'neutral' : alarm.severity;
}

/** The tone of text and icons on an `AlarmFill`. */
export function getFillTextTone(alarm: Alarm): TextTone {
  return hasGradientFill(alarm) ? severityGradients[alarm.severity].textTone : getTint(alarm);
}

/** The gradient while the alarm is unacknowledged, the tint once acknowledged, gray when shelved or resolved. */
export function AlarmFill({ alarm, style, ...viewProps }: ViewProps & { alarm: Alarm }) {
  const { colors } = useTheme();
  if (hasGradientFill(alarm))
    return <SeverityGradient {...viewProps} severity={alarm.severity} style={style} />;
  return <View {...viewProps} style={[{ backgroundColor: colors.tint[getTint(alarm)] }, style]} />;
}
