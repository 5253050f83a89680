import type { AddressFamily } from '../address/addressFamily';
import { ipv4 } from '../address/ipv4';
import { ipv6 } from '../address/ipv6';

const SEPARATORS = '\\s,;|"\'`()[\\]{}<>=*•·\\\\';
/** A hyphenated name is one token. Elsewhere "/" and "-" are tokens of their own. */
const TOKEN_PATTERN = new RegExp(`[a-z]\\w*-[^${SEPARATORS}]*|[-/]|[^-/${SEPARATORS}]+`, 'gi');
/** Sentence punctuation after a value, and a colon that joins a label to an IPv4 address. */
const PUNCTUATION_PATTERN = /(\/\d+|\.\d+\.\d+\.\d+)[.:](?!\S)|(^|\s)([a-z]\w*):(?=\d+\.)/gi;
const ADDRESS_LIKE_PATTERN = /\d\.\d+\.|^\d+\..*\.|::|^(?:[^:]*:){3}/;

export function splitTokens(line: string): string[] {
  return line.replace(PUNCTUATION_PATTERN, '$1$2$3 ').match(TOKEN_PATTERN) ?? [];
}

/**
 * True when `tokens[index]` was meant as an address, valid or not. The test is loose on purpose:
 * a mistyped address must make its line invalid, not pass as a label.
 */
export function isAddressToken(tokens: readonly string[], index: number): boolean {
  const token = tokens[index] ?? '';
  return (
    ADDRESS_LIKE_PATTERN.test(token) || (tokens[index + 1] === '/' && /^\d+[.:]\w/.test(token))
  );
}

export function findAddressIndex(tokens: readonly string[], startIndex = 0): number {
  return tokens.findIndex((_, index) => index >= startIndex && isAddressToken(tokens, index));
}

export function getTokenFamily(token: string): AddressFamily {
  return token.includes(':') ? ipv6 : ipv4;
}
