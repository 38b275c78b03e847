import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import type { CsvConnection } from './schema.js';

const MAX_ROW_LENGTH = 1_000_000;

/** Splits the bytes of a growing CSV file into rows. Rows without content are dropped. */
export function createRowSplitter({ delimiter, encoding }: CsvConnection) {
  const decoder = iconv.getDecoder(encoding);
  let pendingText = '';
  let takenText: string | null = null;

  /** Returns null while a quoted cell is still open. */
  function parseRows(text: string): string[][] | null {
    try {
      return parse(text, {
        delimiter,
        record_delimiter: ['\r\n', '\n', '\r'],
        ltrim: true,
        relax_quotes: true,
        relax_column_count: true,
        skip_records_with_empty_values: true,
      });
    } catch (error) {
      if (error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED') return null;
      throw error;
    }
  }

  return {
    /** Returns the rows that `chunk` completes. */
    appendChunk(chunk: Buffer): string[][] {
      // DOS programs end a file with Ctrl-Z.
      pendingText += decoder.write(chunk).replaceAll('\x1a', '');
      if (takenText !== null && pendingText.split(/[\r\n]/)[0] === takenText) {
        pendingText = pendingText.slice(takenText.length);
      }
      takenText = null;
      const completeLength = Math.max(pendingText.lastIndexOf('\n'), pendingText.lastIndexOf('\r')) + 1;
      const rows = parseRows(pendingText.slice(0, completeLength));
      if (rows) pendingText = pendingText.slice(completeLength);
      if (pendingText.length > MAX_ROW_LENGTH) {
        throw new Error(`A row exceeds ${MAX_ROW_LENGTH} characters; a quotation mark is not closed`);
      }
      return rows ?? [];
    },

    hasUnterminatedRow: () => takenText === null && pendingText.trim() !== '',

    /** Returns the last row although no line break follows it. It is not returned again when one does. */
    takeUnterminatedRow(): string[] | undefined {
      const rows = parseRows(pendingText);
      if (!rows) throw new Error('A quotation mark in the file is not closed');
      takenText = pendingText;
      return rows.at(-1);
    },
  };
}
