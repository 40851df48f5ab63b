import {parse} from 'csv-parse/sync';
import {nameKey} from './cells';
import {refuseFile, refuseIfAny, type Fault} from './faults';

const DELIMITERS = [',', ';', '\t', '|'];

export interface SheetRow {
  line: number;
  cells: Record<string, string>;
}

interface CsvRecord {
  line: number;
  values: string[];
}

/** The header is the first line that names several columns. Whatever is above it is a title. */
function findHeader(
  lines: string[],
  columns: string[],
): {titleLines: number; delimiter: string} {
  const keys = new Set(columns.map(nameKey));
  for (const [index, line] of lines.entries()) {
    const delimiter = DELIMITERS.find(
      mark =>
        line.split(mark).filter(cell => keys.has(nameKey(cell))).length > 2,
    );
    if (delimiter) {
      return {titleLines: index, delimiter};
    }
  }
  refuseFile(`No header row found. The columns are ${columns.join(', ')}.`);
}

function readRecords(csv: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  try {
    parse(csv, {
      delimiter,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      on_record(values, {lines: lastLine}) {
        const lineBreaks = values.join('').split('\n').length - 1;
        records.push({
          line: lastLine - lineBreaks,
          values: values.map(value => value.trim()),
        });
        return null;
      },
    });
  } catch (error) {
    refuseFile(`The file is not valid CSV. ${(error as Error).message}`);
  }
  return records.filter(({values}) => values.some(Boolean));
}

function findHeaderFaults(
  {line, values}: CsvRecord,
  columns: string[],
  optionalColumns: string[],
): Fault[] {
  return columns.flatMap(column => {
    const count = values.filter(
      name => nameKey(name) === nameKey(column),
    ).length;
    if (count > 1) {
      return {line, column, message: 'is in the header twice'};
    }
    return count === 0 && !optionalColumns.includes(column)
      ? {line, column, message: 'is missing from the header'}
      : [];
  });
}

/** A missing quote splits a cell, and a stray one takes whole rows into a cell. */
function findQuotingFaults(
  {line, values}: CsvRecord,
  header: CsvRecord,
  delimiter: string,
): Fault[] {
  const width = header.values.findLastIndex(Boolean) + 1;
  if (values.slice(width).some(Boolean)) {
    const message =
      'is past the last header: put quotes around a cell that holds the separator';
    return [{line, column: String(width + 1), message}];
  }
  return header.values
    .filter((_name, index) => {
      const value = values[index] ?? '';
      return value.includes('\n') && value.split(delimiter).length >= width;
    })
    .map(column => ({
      line,
      column,
      message: 'runs into the next rows: is a closing quote missing?',
    }));
}

/** Reads CSV as spreadsheets save it. A missing optional column reads as empty cells. */
export function readSheet(
  csv: string,
  columns: string[],
  optionalColumns: string[],
): {rows: SheetRow[]; ignoredColumns: string[]} {
  const lines = csv.normalize().split(/\r\n?|\n/);
  const {titleLines, delimiter} = findHeader(lines, columns);
  // The title is blanked rather than cut, so that line numbers stay the file's.
  const withoutTitle = lines.fill('', 0, titleLines).join('\n');
  const [header = {line: 1, values: []}, ...records] = readRecords(
    withoutTitle,
    delimiter,
  );
  refuseIfAny([
    ...findHeaderFaults(header, columns, optionalColumns),
    ...records.flatMap(record => findQuotingFaults(record, header, delimiter)),
  ]);

  const keys = header.values.map(nameKey);
  const positions = columns.map(
    column => [column, keys.indexOf(nameKey(column))] as const,
  );
  return {
    rows: records
      // Sheets pasted one under another repeat their header.
      .filter(({values}) => values.join() !== header.values.join())
      .map(({line, values}) => ({
        line,
        cells: Object.fromEntries(
          positions.map(([column, index]) => [column, values[index] ?? '']),
        ),
      })),
    ignoredColumns: header.values.filter(
      (name, index) => name && !positions.some(([, used]) => used === index),
    ),
  };
}
