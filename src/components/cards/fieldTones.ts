import type { TextTone } from '../../theme';
import type { FieldTone } from '../../utils/cards/fields';

/** The color of a field's number, of its chart line, and of its gauge or bar. */
export const fieldTones = {
  critical: { text: 'critical', line: 'critical', fill: 'critical' },
  warning: { text: 'warning', line: 'warning', fill: 'warning' },
  normal: { text: 'primary', line: 'neutral', fill: 'ok' },
  muted: { text: 'tertiary', line: 'tertiary', fill: 'neutral' },
} as const satisfies Record<FieldTone, Record<'text' | 'line' | 'fill', TextTone>>;
