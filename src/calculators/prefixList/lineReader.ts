import { readConfigLine } from './configLine';
import { createSkippedReading, type LineReading } from './lineReading';
import { readListLine } from './listLine';
import { createTableReader } from './routeTable';
import { detectTableKind } from './tableKind';

const PAGER_PATTERN = /<?-{2,3} ?\(?more(?: \d+%)?\)? ?-{2,3}>?/gi;
const COMMENT_LINE_PATTERN = /^(?:[#!]|\/\/)/;
/** A number sign before a plain number, as in "Site #2", starts no comment. */
const TRAILING_COMMENT_PATTERN = /\s(?:#(?!\d+(?![\d.:]))|!|\/\/).*/;

interface LineReader {
  isRouteTable: boolean;
  /** Reads one trimmed, non-blank line. It must be called in line order. */
  readLine(line: string): LineReading;
}

function hasColumns(line: string): boolean {
  return line.includes(' ') || line.includes('\t');
}

function removePager(line: string): string {
  return line.includes('--') ? line.replace(PAGER_PATTERN, ' ').trim() : line;
}

/** Decides once, from all of `lines`, whether they are a table, and returns their reader. */
export function createLineReader(lines: readonly string[]): LineReader {
  const tableKind = detectTableKind(
    lines.filter(line => hasColumns(line) && !COMMENT_LINE_PATTERN.test(line))
  );
  const readTableLine = tableKind && createTableReader(tableKind, lines);

  function readLine(rawLine: string): LineReading {
    const line = removePager(rawLine);
    if (line === '') {
      return createSkippedReading('Prompt');
    }
    if (COMMENT_LINE_PATTERN.test(line)) {
      return createSkippedReading('Comment');
    }
    // A table has no trailing comments: "#" and "!" are status codes there.
    if (readTableLine) {
      return readConfigLine(line) ?? readTableLine(line);
    }
    const text = hasColumns(line) ? line.replace(TRAILING_COMMENT_PATTERN, '') : line;
    return readConfigLine(text) ?? readListLine(text);
  }

  return { isRouteTable: tableKind !== null, readLine };
}
