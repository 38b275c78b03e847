import type { SourceConfig } from '../../config/config-schema.js';
import { sleep } from '../../utils/timing.js';
import type { Sample, SampleListener, Source } from '../source.js';
import { createFileFollower } from './file-follower.js';
import { createRowClassifier, type DataRow, parseRow } from './row-parser.js';
import { createRowSplitter } from './row-splitter.js';

/** After this long without a change, the writer is taken to have finished writing. */
const SETTLE_DURATION_MS = 2000;

export function createCsvSource(config: SourceConfig<'csv'>): Source {
  return {
    silenceTimeoutMs: config.connection.silenceTimeoutSeconds * 1000,

    async run(onSample, signal) {
      const pollFile = createFilePoller(config, onSample);
      while (!signal.aborted) {
        await pollFile();
        await sleep(config.connection.pollIntervalSeconds * 1000, signal);
      }
    },
  };
}

/**
 * Every appended row is reported. Of the rows that a file already holds when it is opened or rewritten,
 * only the last has a known age, that of the file, so only the last is reported.
 */
function createFilePoller({ connection, tags }: SourceConfig<'csv'>, onSample: SampleListener) {
  let splitter = createRowSplitter(connection);
  let classifier = createRowClassifier(connection, tags);
  let isReadingExistingRows = true;
  let dataRows: DataRow[] = [];
  let changedAtMs: number | null = null;

  const readChanges = createFileFollower(connection.path, {
    onRestart() {
      splitter = createRowSplitter(connection);
      classifier = createRowClassifier(connection, tags);
      isReadingExistingRows = true;
    },
    onData(chunk) {
      for (const cells of splitter.appendChunk(chunk)) {
        const row = classifier.classifyRow(cells);
        if (isReadingExistingRows && row !== 'ignored') dataRows = [];
        if (typeof row === 'object') dataRows.push(row);
      }
    },
  });

  return async function pollFile(): Promise<void> {
    const { hasChanged, modifiedAt } = await readChanges();
    if (changedAtMs === null) changedAtMs = performance.now() - Math.max(0, Date.now() - modifiedAt);
    else if (hasChanged) changedAtMs = performance.now();
    const ageMs = performance.now() - changedAtMs;
    const isSettled = ageMs >= SETTLE_DURATION_MS;
    const reportSample = (sample: Sample) => onSample('value' in sample ? { ...sample, ageMs } : sample);

    // If an unterminated row follows, the file's age is that row's and not the previous row's.
    if (isReadingExistingRows && splitter.hasUnterminatedRow()) dataRows = [];
    dataRows.flatMap((row) => parseRow(row, tags, connection, true)).forEach(reportSample);
    dataRows = [];
    isReadingExistingRows = false;
    if (!isSettled) return;

    const cells = splitter.hasUnterminatedRow() ? splitter.takeUnterminatedRow() : undefined;
    const row = cells && classifier.classifyRow(cells);
    if (typeof row === 'object') {
      parseRow(row, tags, connection, connection.readUnterminatedLine).forEach(reportSample);
    }
    classifier.assertHeader();
  };
}
