import type { AddressFamily } from '../address/addressFamily';
import { ipv4 } from '../address/ipv4';
import { ipv6 } from '../address/ipv6';
import { joinPatterns } from './joinPatterns';

export const ALL_ZEROS = '0.0.0.0';

const SEPARATORS = '\\s,;|&"\'`()[\\]{}<>=*•·、。\\\\';
const HYPHENATED_NAME = `[a-zA-Z]\\w*-[^${SEPARATORS}]*`;
/** Outside a hyphenated name, "/" and "-" are tokens of their own. */
const TOKEN_PATTERN = new RegExp(`${HYPHENATED_NAME}|[^-/${SEPARATORS}]+|[-/]`, 'g');

/** Punctuation after a length or a complete IPv4 address. */
const SENTENCE_END_PATTERN = /[.:?!](?!\S)(?<=(?:\/|\.\d+\.\d+\.)\d+.)/;
/** The colon that joins a label to an IPv4 address, as in "LAN:10.1.0.0/24". */
const LABEL_COLON_PATTERN = /:(?=\d+\.)(?<=(?:^|\s)[a-zA-Z]\w*:)/;
const PUNCTUATION_PATTERN = joinPatterns([SENTENCE_END_PATTERN, LABEL_COLON_PATTERN], 'g');

const ADDRESS_LIKE_PATTERN = joinPatterns([
  /\d\.\d+\.|^\d+\..*\./, // Two dots
  /::|^(?:\w{0,5}:){3}/, // More colons than a time has
]);
/** Before a slash, one dot or colon is enough, as in "10.64/11". */
const ABBREVIATED_ADDRESS_PATTERN = /^[\da-f]*[.:]\w/i;
const DOTTED_DATE_PATTERN = /^\d\d?\.\d\d?\.20\d\d$/;
const MASK_LIKE_PATTERN = /^(?:0|24\d|25[0-5])\.\d+\./;
const NEXT_HOP_WORD_PATTERN = /^(?:via|next-?hop|gw|gateway):?$/i;

export function splitTokens(line: string): string[] {
  return line.replace(PUNCTUATION_PATTERN, ' ').match(TOKEN_PATTERN) ?? [];
}

/**
 * True when `tokens[index]` was meant as an address, valid or not. The test is loose on purpose:
 * a mistyped address must make its line invalid, not pass as a label.
 */
export function isAddressToken(tokens: readonly string[], index: number): boolean {
  const token = tokens[index] ?? '';
  return tokens[index + 1] === '/'
    ? ABBREVIATED_ADDRESS_PATTERN.test(token) || ADDRESS_LIKE_PATTERN.test(token)
    : ADDRESS_LIKE_PATTERN.test(token) && !DOTTED_DATE_PATTERN.test(token);
}

/** True for a dotted value in 0.0.0.0/8 or 240.0.0.0/4, which hold no host or network. */
export function isMaskLike(token: string): boolean {
  return MASK_LIKE_PATTERN.test(token);
}

export function isNextHopWord(token: string): boolean {
  return NEXT_HOP_WORD_PATTERN.test(token);
}

export function findAddressIndex(tokens: readonly string[]): number {
  return tokens.findIndex((_, index) => isAddressToken(tokens, index));
}

export function containsAddressToken(tokens: readonly string[]): boolean {
  return findAddressIndex(tokens) >= 0;
}

/** True when a length or a mask follows the address at `tokens[index]`. 0.0.0.0 is no evidence. */
export function isPrefixStart(tokens: readonly string[], index: number): boolean {
  const nextToken = tokens[index + 1] ?? '';
  const hasLength = nextToken === '/' || (isMaskLike(nextToken) && nextToken !== ALL_ZEROS);
  return hasLength && isAddressToken(tokens, index);
}

/** Counts the prefixes in `tokens` that are not next hops. */
export function countPrefixes(tokens: readonly string[]): number {
  return tokens.filter(
    (_, index) => isPrefixStart(tokens, index) && !isNextHopWord(tokens[index - 1] ?? '')
  ).length;
}

export function containsPrefix(tokens: readonly string[]): boolean {
  return countPrefixes(tokens) > 0;
}

export function getTokenFamily(token: string): AddressFamily {
  return token.includes(':') ? ipv6 : ipv4;
}
