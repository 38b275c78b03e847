import { z } from 'zod';

/** In ascending order. */
export const severitySchema = z.enum(['info', 'warning', 'critical']).meta({ id: 'AlarmSeverity' });
export type Severity = z.output<typeof severitySchema>;

/** A higher severity has a higher rank. No severity has the lowest. */
export function getSeverityRank(severity: Severity | undefined): number {
  return severity ? severitySchema.options.indexOf(severity) : -1;
}
