import { csvFormatRows } from 'd3-dsv';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Where a formula could start. Excel splits cells at semicolons in locales with a decimal comma. */
const FORMULA_START = /(^|[;\t\r\n])(?=\s*[=+\-@])/g;
const MAX_FILE_STEM_LENGTH = 80;

/** Null is an empty cell. */
export type Cell = string | number | null;

export interface ExportTable {
  /** The source of the file name. */
  title: string;
  header: string[];
  rows: Cell[][];
}

function formatCell(cell: Cell): string {
  return typeof cell === 'string' ? cell.replace(FORMULA_START, "$1'") : String(cell ?? '');
}

export function formatCsv({ header, rows }: Omit<ExportTable, 'title'>): string {
  return `${BYTE_ORDER_MARK}${csvFormatRows([header, ...rows].map((row) => row.map(formatCell)))}\n`;
}

/** Keeps only ASCII letters and digits of `title`, so that the name is safe in a path and a URL. */
export function formatCsvFileName(title: string): string {
  const unaccentedTitle = title.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const words = unaccentedTitle.toLowerCase().match(/[a-z0-9]+/g) ?? ['export'];
  return `${words.join('-').slice(0, MAX_FILE_STEM_LENGTH)}.csv`;
}
