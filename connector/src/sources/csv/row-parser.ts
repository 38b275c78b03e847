import { parseTextSample } from '../parse-text-sample.js';
import type { Sample } from '../source.js';
import type { CsvConnection, CsvTag } from './schema.js';

const MAX_TITLE_ROW_COUNT = 100;
const MAX_QUOTED_HEADER_LENGTH = 200;

const normalizeName = (name: string) => name.normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase();

/** Finds the header, which is the first row that names every configured column, and reads rows by it. */
export function createRowParser(connection: CsvConnection, tags: CsvTag[]) {
  const columnNames = tags.map((tag) => normalizeName(tag.column));
  const titleRows: string[][] = [];
  let header: string[] | null = null;

  const countKnownColumns = (cells: string[]) => {
    const names = cells.map(normalizeName);
    return columnNames.filter((name) => names.includes(name)).length;
  };

  function createHeaderError(): Error {
    const [closestRow = []] = titleRows.toSorted((a, b) => countKnownColumns(b) - countKnownColumns(a));
    const missingColumns = tags
      .map((tag) => tag.column)
      .filter((column) => !closestRow.map(normalizeName).includes(normalizeName(column)));
    return new Error(
      `No row has the columns ${JSON.stringify(missingColumns)}. The closest row reads ` +
        `${JSON.stringify(closestRow).slice(0, MAX_QUOTED_HEADER_LENGTH)}; check column, ` +
        `connection.delimiter (${JSON.stringify(connection.delimiter)}) and ` +
        `connection.encoding (${connection.encoding})`,
    );
  }

  function setHeader(cells: string[]): void {
    const names = cells.map(normalizeName);
    const duplicate = columnNames.find((name) => names.indexOf(name) !== names.lastIndexOf(name));
    if (duplicate) throw new Error(`The header has more than one column "${duplicate}"`);
    header = names;
  }

  /** With a comma as delimiter, an unquoted "81,5" adds a cell and shifts every cell after it. */
  function isAligned(cells: string[], names: string[]): boolean {
    if (connection.delimiter === ',') return cells.length === names.length;
    return cells.slice(names.length).every((cell) => cell.trim() === '');
  }

  return {
    /** Returns whether `cells` is a data row. A repeated header replaces the previous one. */
    acceptRow(cells: string[]): boolean {
      if (countKnownColumns(cells) === columnNames.length) {
        setHeader(cells);
        return false;
      }
      if (!header && titleRows.push(cells) > MAX_TITLE_ROW_COUNT) throw createHeaderError();
      return header !== null;
    },

    /** Throws if the rows so far hold no header. */
    assertHeader(): void {
      if (!header && titleRows.length > 0) throw createHeaderError();
    },

    parseRow(cells: string[], isTerminated: boolean): Sample[] {
      const names = header ?? [];
      return tags.map((tag) => {
        const index = names.indexOf(normalizeName(tag.column));
        if (!isAligned(cells, names)) {
          const failureReason =
            `the row has ${cells.length} cells and the header has ${names.length}; a decimal comma needs ` +
            'quotation marks or another connection.delimiter';
          return { tagKey: tag.key, failureReason };
        }
        if (!isTerminated && index === cells.length - 1) {
          const failureReason =
            'the last line has no line break, so its last cell may be incomplete; ' +
            'if the machine always writes whole lines, set connection.readUnterminatedLine: true';
          return { tagKey: tag.key, failureReason };
        }
        return parseTextSample(tag, cells[index] ?? '', connection);
      });
    },
  };
}
