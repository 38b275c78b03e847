import { parseTextSample } from '../parse-text-sample.js';
import type { Sample } from '../source.js';
import type { CsvConnection, CsvTag } from './schema.js';

const MAX_TITLE_ROW_COUNT = 100;
const MAX_QUOTED_HEADER_LENGTH = 200;
/** The first cell of a row of totals or averages, which is no reading. */
const SUMMARY_LABEL_PATTERN =
  /^((grand |sub)?totals?|sum|average|mean|(gesamt)?summe|gesamt|mittelwert|durchschnitt|suma|promedio):?$/;

export interface DataRow {
  /** The normalized column names. */
  header: string[];
  cells: string[];
}

const normalizeName = (name: string) => name.normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase();

/** Finds the header, which is the first row that names every configured column. */
export function createRowClassifier(connection: CsvConnection, tags: CsvTag[]) {
  const columnNames = tags.map((tag) => normalizeName(tag.column));
  const titleRows: string[][] = [];
  let header: string[] | null = null;

  const countConfiguredColumns = (cells: string[]) => {
    const names = cells.map(normalizeName);
    return columnNames.filter((name) => names.includes(name)).length;
  };

  function createHeaderError(): Error {
    const [closestRow = []] = titleRows.toSorted(
      (a, b) => countConfiguredColumns(b) - countConfiguredColumns(a),
    );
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

  return {
    /** A header may be repeated, also with its columns in another order. */
    classifyRow(cells: string[]): DataRow | 'header' | 'ignored' {
      if (countConfiguredColumns(cells) === columnNames.length) {
        setHeader(cells);
        return 'header';
      }
      if (!header && titleRows.push(cells) > MAX_TITLE_ROW_COUNT) throw createHeaderError();
      return !header || SUMMARY_LABEL_PATTERN.test(normalizeName(cells[0] ?? ''))
        ? 'ignored'
        : { header, cells };
    },

    /** Throws if the rows so far hold no header. */
    assertHeader(): void {
      if (!header && titleRows.length > 0) throw createHeaderError();
    },
  };
}

/** If the row is not terminated, its last cell is not trusted. */
export function parseRow(
  row: DataRow,
  tags: CsvTag[],
  connection: CsvConnection,
  isTerminated: boolean,
): Sample[] {
  const alignmentProblem = findAlignmentProblem(row, connection.delimiter);
  return tags.map((tag) => {
    if (alignmentProblem) return { tagKey: tag.key, failureReason: alignmentProblem };
    const index = row.header.indexOf(normalizeName(tag.column));
    if (!isTerminated && index === row.cells.length - 1) {
      const failureReason =
        'the last line has no line break, so its last cell may be incomplete; ' +
        'if the machine always writes whole lines, set connection.readUnterminatedLine: true';
      return { tagKey: tag.key, failureReason };
    }
    return parseTextSample(tag, row.cells[index] ?? '', connection);
  });
}

/** With a comma as delimiter, an unquoted "81,5" adds a cell and shifts every cell after it. */
function findAlignmentProblem({ header, cells }: DataRow, delimiter: string): string | null {
  const problem = `the row has ${cells.length} cells and the header has ${header.length}`;
  if (delimiter !== ',')
    return cells.slice(header.length).some((cell) => cell.trim() !== '') ? problem : null;
  if (cells.length > header.length) {
    return `${problem}; a decimal comma needs quotation marks or another connection.delimiter`;
  }
  return cells.length < header.length ? problem : null;
}
