import { ipv4 } from '../address/ipv4';
import { formatMask, formatWildcard, parseMask, parseWildcard } from '../address/ipv4Mask';
import { parsePrefixLength } from '../address/prefix';
import { normalizeField } from '../normalizeText';
import type { ParseResult } from '../parseResult';

export type MaskFormat = 'prefix' | 'mask' | 'wildcard';

/** Parses `text`, written in `format`, into a prefix length. */
export function parseMaskFormat(format: MaskFormat, text: string): ParseResult<number> {
  const value = normalizeField(text);
  switch (format) {
    case 'prefix':
      return parsePrefixLength(ipv4, value.replace(/^\/\s*/, ''));
    case 'mask':
      return parseMask(value);
    case 'wildcard':
      return parseWildcard(value);
  }
}

export function getMaskFormats(prefixLength: number): Record<MaskFormat, string> {
  return {
    prefix: `/${prefixLength}`,
    mask: formatMask(prefixLength),
    wildcard: formatWildcard(prefixLength),
  };
}
