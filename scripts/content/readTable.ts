import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { ContentError } from './ContentError';

/** `location` is the row's `file:line`, for error messages. Parsing the finished pack removes it. */
export type Located<Row> = Row & { location: string };

/** A comma-separated cell. */
export const listCellSchema = z.string().transform(cell =>
  cell
    .split(/[,，]/)
    .map(value => value.trim())
    .filter(value => value !== ''),
);

export const numberCellSchema = z.string().min(1).pipe(z.coerce.number());

export const optionalCellSchema = z.string().transform(cell => (cell === '' ? null : cell));

/** Reads a tab-separated file whose first row is the header. Missing trailing cells are empty. */
export function readTable<Row>(filePath: string, rowSchema: z.ZodType<Row>): Located<Row>[] {
  const [header = [], ...lines] = parse(readFileSync(filePath), {
    delimiter: '\t',
    record_delimiter: ['\r\n', '\n', '\r'],
    quote: false,
    bom: true,
    relax_column_count: true,
  }).map(cells => cells.map(readCell));
  const columnNames = header.map(name => name.toLowerCase());

  return lines.flatMap((cells, lineIndex) => {
    if (cells.every(cell => cell === '')) {
      return [];
    }
    const location = `${filePath}:${lineIndex + 2}`;
    if (cells.slice(columnNames.length).some(cell => cell !== '')) {
      throw new ContentError(location, `expected ${columnNames.length} cells, received ${cells.length}`);
    }
    const record = Object.fromEntries(columnNames.map((name, columnIndex) => [name, cells[columnIndex] ?? '']));
    const result = rowSchema.safeParse(record);
    if (!result.success) {
      const missingName = result.error.issues.flatMap(({ path }) => path.slice(0, 1)).find(name => !(name in record));
      throw missingName === undefined
        ? new ContentError(location, z.prettifyError(result.error))
        : new ContentError(`${filePath}:1`, `the tab-separated header has no column "${String(missingName)}"`);
    }
    return [{ ...result.data, location }];
  });
}

/** A spreadsheet quotes a cell that has a comma. The parser's own quoting would let a stray quote join rows. */
function readCell(cell: string): string {
  const text = cell.trim();
  return /^"((?:[^"]|"")*)"$/.exec(text)?.[1]?.replaceAll('""', '"') ?? text;
}
