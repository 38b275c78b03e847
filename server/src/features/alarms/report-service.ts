import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import type { Queryable } from '../../database/database.js';
import { type ExportTexts, exportTexts } from './export-texts.js';
import { createDateTimeFormat, listLocalDays, type LocalDay } from './local-time.js';
import {
  countAlarmsPerDay,
  type ExportedAlarm,
  getReportTotals,
  listExportedAlarms,
  rankAlarms,
} from './report-queries.js';
import type { AlarmReport, ExportQuery, ReportQuery } from './report-schemas.js';

const EXPORT_BATCH_SIZE = 500;
const LOWEST_UUID = '00000000-0000-0000-0000-000000000000';

type CsvRecord = Record<keyof ExportTexts['columns'], string | number | null>;

function getPeriodStart(days: LocalDay[]): Date {
  return new Date(Math.min(...days.map((day) => day.startsAt.getTime())));
}

export async function getAlarmReport(
  database: Queryable,
  ecosystemId: string,
  query: ReportQuery,
): Promise<AlarmReport> {
  const localDays = listLocalDays(query.days, query.timeZone);
  const since = getPeriodStart(localDays);
  const [totals, days, rankings] = await Promise.all([
    getReportTotals(database, ecosystemId, since),
    countAlarmsPerDay(database, ecosystemId, localDays),
    rankAlarms(database, ecosystemId, since),
  ]);
  return { ...totals, days, ...rankings };
}

function toCsvRecord(
  alarm: ExportedAlarm,
  texts: ExportTexts,
  dateTimeFormat: Intl.DateTimeFormat,
): CsvRecord {
  const formatTime = (timeMs: number | null) => (timeMs === null ? null : dateTimeFormat.format(timeMs));
  return {
    raisedAt: formatTime(alarm.raisedAtMs),
    severity: texts.severities[alarm.peakSeverity],
    botName: alarm.botName,
    asset: alarm.asset,
    title: alarm.title,
    code: alarm.code,
    value: alarm.peakValue,
    threshold: alarm.peakThreshold,
    unit: alarm.unit,
    occurrenceCount: alarm.occurrenceCount,
    state: texts.states[alarm.state],
    acknowledgedAt: formatTime(alarm.firstAcknowledgedAtMs),
    acknowledgedByName: alarm.acknowledgedByName,
    resolvedAt: formatTime(alarm.resolvedAtMs),
    resolvedByName: alarm.resolvedByName,
    comments: alarm.comments,
  };
}

/** Yields at least one batch, which may be empty. */
async function* generateAlarmBatches(database: Queryable, ecosystemId: string, since: Date) {
  let after: { raisedAtMs: number; id: string } | undefined = {
    raisedAtMs: since.getTime(),
    id: LOWEST_UUID,
  };
  while (after) {
    const alarms: ExportedAlarm[] = await listExportedAlarms(database, ecosystemId, after, EXPORT_BATCH_SIZE);
    yield alarms;
    after = alarms[EXPORT_BATCH_SIZE - 1];
  }
}

/** Yields one chunk per batch. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
async function* generateCsvChunks(batches: AsyncIterable<ExportedAlarm[]>, query: ExportQuery) {
  const texts = exportTexts[query.language];
  const dateTimeFormat = createDateTimeFormat(query.timeZone);
  let isFirstChunk = true;
  for await (const alarms of batches) {
    const records = alarms.map((alarm) => toCsvRecord(alarm, texts, dateTimeFormat));
    yield stringify(records, {
      bom: isFirstChunk,
      header: isFirstChunk,
      columns: texts.columns,
      delimiter: texts.delimiter,
      record_delimiter: 'windows',
      // A program that splits at the other delimiter must not find a formula inside a cell.
      quoted_string: true,
      escape_formulas: true,
      cast: { number: (value) => String(value).replace('.', texts.decimalSeparator) },
    });
    isFirstChunk = false;
  }
}

/** Streams one row per alarm. */
export function writeAlarmCsv(
  database: Queryable,
  ecosystemId: string,
  query: ExportQuery,
  output: Writable,
) {
  const since = getPeriodStart(listLocalDays(query.days, query.timeZone));
  // The stream reads one batch ahead, so PostgreSQL selects a batch while the previous one is formatted.
  const batches = Readable.from(generateAlarmBatches(database, ecosystemId, since));
  return pipeline(generateCsvChunks(batches, query), output);
}
