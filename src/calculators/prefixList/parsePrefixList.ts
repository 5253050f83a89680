import type { Address, AddressFamily } from '../address/addressFamily';
import { ipv4 } from '../address/ipv4';
import { createPrefix, type Prefix } from '../address/prefix';
import { convertRangeToPrefixes } from '../address/prefixSet';
import { normalizeText } from '../normalizeText';
import { groupDigits } from '../numbers';
import { createFailure, createSuccess, type ParseFailure, type ParseResult } from '../parseResult';
import { createLineReader } from './lineReader';
import type { ResolvedOperand } from './lineReading';

export const MAX_CHARACTER_COUNT = 500_000;
/** Bounds memory use. Only ranges can expand to this many within `MAX_CHARACTER_COUNT`. */
const MAX_ENTRY_COUNT = 65_536;

export interface PrefixEntry {
  prefix: Prefix;
  lineNumber: number;
  /** The address as written. It differs from `prefix.network` when host bits were cleared. */
  writtenAddress: Address;
  isFromRange: boolean;
}

export interface InvalidLine {
  lineNumber: number;
  text: string;
  failure: ParseFailure;
}

interface SkippedLine {
  lineNumber: number;
  text: string;
  skipReason: string;
}

/** Invariant: each non-blank line is in exactly one of the three lists. */
export interface PrefixList {
  family: AddressFamily;
  isRouteTable: boolean;
  entries: PrefixEntry[];
  invalidLines: InvalidLine[];
  skippedLines: SkippedLine[];
}

const LINE_BREAK_PATTERN = /\r\n?|\n/;

function describeFamilyMismatch(lineFamily: AddressFamily, listFamily: AddressFamily): string {
  return `${lineFamily.name} in an ${listFamily.name} list. Summarize each family on its own`;
}

function appendEntries(entries: PrefixEntry[], operand: ResolvedOperand, lineNumber: number) {
  const { family, address } = operand;
  if (operand.kind === 'prefix') {
    const prefix = createPrefix(family, address, operand.length);
    entries.push({ prefix, lineNumber, writtenAddress: address, isFromRange: false });
    return;
  }
  for (const prefix of convertRangeToPrefixes(family, address, operand.lastAddress)) {
    entries.push({ prefix, lineNumber, writtenAddress: prefix.network, isFromRange: true });
  }
}

/** Reads pasted text into prefixes. It fails as a whole only when the text is past a limit. */
export function parsePrefixList(inputText: string): ParseResult<PrefixList> {
  if (inputText.length > MAX_CHARACTER_COUNT) {
    return createFailure(
      `This text has ${groupDigits(inputText.length)} characters. ` +
        `The limit is ${groupDigits(MAX_CHARACTER_COUNT)}.`
    );
  }
  const lines = normalizeText(inputText)
    .split(LINE_BREAK_PATTERN)
    .map(line => line.trim());
  const { isRouteTable, readLine } = createLineReader(lines);

  const entries: PrefixEntry[] = [];
  const invalidLines: InvalidLine[] = [];
  const skippedLines: SkippedLine[] = [];
  let family: AddressFamily | undefined;
  let lineNumber = 0;
  for (const text of lines) {
    lineNumber++;
    if (text === '') {
      continue;
    }
    const reading = readLine(text);
    if ('skipReason' in reading) {
      skippedLines.push({ lineNumber, text, skipReason: reading.skipReason });
      continue;
    }
    if (!reading.isValid) {
      invalidLines.push({ lineNumber, text, failure: reading });
      continue;
    }
    const listFamily = family ?? reading.value[0]?.family ?? ipv4;
    const foreignOperand = reading.value.find(operand => operand.family !== listFamily);
    if (foreignOperand) {
      const message = describeFamilyMismatch(foreignOperand.family, listFamily);
      invalidLines.push({ lineNumber, text, failure: createFailure(message) });
      continue;
    }
    family = listFamily;
    for (const operand of reading.value) {
      appendEntries(entries, operand, lineNumber);
      if (entries.length > MAX_ENTRY_COUNT) {
        return createFailure(
          `These ranges expand to more than ${groupDigits(MAX_ENTRY_COUNT)} prefixes. Paste fewer.`
        );
      }
    }
  }
  return createSuccess({
    family: family ?? ipv4,
    isRouteTable,
    entries,
    invalidLines,
    skippedLines,
  });
}
