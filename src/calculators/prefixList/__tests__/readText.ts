import { formatPrefix } from '../../address/prefix';
import { parsePrefixList, type PrefixList } from '../parsePrefixList';

export interface TextCase {
  name: string;
  text: string;
  prefixes: string[];
  invalidLineNumbers?: number[];
}

export function joinLines(...lines: string[]): string {
  return lines.join('\n');
}

export function parseValidText(text: string): PrefixList {
  const result = parsePrefixList(text);
  if (!result.isValid) {
    throw new Error(`text must be within the limits, received: ${result.message}`);
  }
  return result.value;
}

export function readText(text: string) {
  const { family, entries, invalidLines } = parseValidText(text);
  return {
    prefixes: entries.map(entry => formatPrefix(family, entry.prefix)),
    invalidLineNumbers: invalidLines.map(line => line.lineNumber),
  };
}

export function expectReading({ text, prefixes, invalidLineNumbers = [] }: TextCase) {
  expect(readText(text)).toEqual({ prefixes, invalidLineNumbers });
}

/** Expects `line` to be invalid, with a message that contains `cause`. */
export function expectInvalidLine(line: string, cause: string) {
  const { entries, invalidLines } = parseValidText(line);
  expect(entries).toEqual([]);
  expect(invalidLines.map(({ failure }) => failure.message)).toEqual([
    expect.stringContaining(cause),
  ]);
}
