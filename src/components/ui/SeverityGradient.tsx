import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { severityGradients, type Severity } from '../../theme';

interface SeverityGradientProps extends ViewProps {
  severity: Severity;
}

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** The fill of an unacknowledged alarm. Its content uses `severityGradients[severity].textTone`. */
export function SeverityGradient({ severity, ...viewProps }: SeverityGradientProps) {
  return (
    <LinearGradient colors={severityGradients[severity].colors} start={START} end={END} {...viewProps} />
  );
}
