import { pipeline } from "node:stream/promises";
import { CsvError, type Options, parse } from "csv-parse";
import { parse as parseAll } from "csv-parse/sync";
import { pacer } from "../pacing";
import { Refusal } from "../refusal";
import { type Columns, columnsOf, contactIn, weightOf } from "./columns";
import type { FormatReader } from "./contact";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_WITHIN = { lines: 30, characters: 20_000 };
const PIECE_BYTES = 16 * 1024;
const MAX_ROW_BYTES = 1024 * 1024;
const LENIENT: Options = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  trim: true,
};

interface Header {
  /** How many lines stand above it. */
  above: number;
  start: number;
  delimiter: string;
  columns: Columns;
}

function cellsIn(line: string, delimiter: string): string[] {
  return parseAll(line, { ...LENIENT, delimiter, skip_records_with_error: true })[0] ?? [];
}

/** Notes and titles may stand above the header, so it is the line, split whichever way, that names most fields. */
function findHeader(text: string): Header | undefined {
  const lines = [...text.slice(0, HEADER_WITHIN.characters).matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)];
  return lines
    .slice(0, HEADER_WITHIN.lines)
    .flatMap(({ 1: line = "", index: start }, above) =>
      DELIMITERS.map((delimiter) => ({ above, start, delimiter, columns: columnsOf(cellsIn(line, delimiter)) })),
    )
    .filter(({ columns }) => weightOf(columns) > 0)
    .sort((a, b) => weightOf(b.columns) - weightOf(a.columns))[0];
}

const brokenQuote = (row: number) =>
  new Refusal("invalid", `A quotation mark in row ${row} is out of place or never closed. Fix it and import again`);

async function forEachRow(text: string, header: Header, visit: (cells: string[], row: number) => void) {
  const bytes = Buffer.from(text.slice(header.start));
  let last = { row: header.above, end: 0 };
  async function* pieces() {
    const pause = pacer();
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      if (at - last.end > MAX_ROW_BYTES) throw new Refusal("invalid", `Row ${last.row + 1} is over 1 MB long`);
      yield bytes.subarray(at, at + PIECE_BYTES);
      await pause();
    }
  }
  const parser = parse({
    ...LENIENT,
    delimiter: header.delimiter,
    on_record: (cells, { records, empty_lines, bytes: end }) => {
      last = { row: header.above + records + empty_lines, end };
      visit(cells, last.row);
      return null;
    },
  });
  await pipeline(pieces, parser.resume()).catch((error: unknown) => {
    throw error instanceof CsvError ? brokenQuote(last.row + 1) : error;
  });
}

function problemWith(cells: string[], columns: Columns): string | undefined {
  if (cells.slice(columns.length).some(Boolean)) return "Has more cells than the header, so its columns are unsure";
  if (cells.length === 1 && columns.length > 2) return "Has one cell, so is taken for a remark";
  return undefined;
}

/** Rows are numbered as a spreadsheet shows them. */
export const readCsv: FormatReader = async (text, take) => {
  const header = findHeader(text);
  if (!header) {
    const wanted = 'a vCard file, or a CSV file with English headings such as "First Name", "Email" or "Phone"';
    throw new Refusal("invalid", `No header row of contacts was found. Choose ${wanted}`);
  }
  const { columns, delimiter } = header;
  // A stray quote runs on to the next one, and swallows the rows between.
  const holdsRows = (cell: string) => /[\r\n]/.test(cell) && cell.split(delimiter).length > 2;
  let headings: string | undefined;
  await forEachRow(text, header, (cells, row) => {
    // The header comes again where exports were pasted together.
    headings ??= cells.join();
    if (!cells.some(Boolean) || cells.join() === headings) return take({ row });
    const reason = problemWith(cells, columns);
    if (cells.some((cell, at) => (reason || columns[at]) && holdsRows(cell))) throw brokenQuote(row);
    take(reason ? { row, reason } : { row, contact: contactIn(cells, columns) });
  });
};
