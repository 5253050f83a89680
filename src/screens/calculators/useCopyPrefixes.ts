import type { AddressFamily } from '@/calculators/address/addressFamily';
import { formatPrefix, type Prefix } from '@/calculators/address/prefix';
import { useCopy } from '@/hooks/useCopy';

/** Returns a function that copies prefixes, one a line. */
export function useCopyPrefixes() {
  const copy = useCopy();
  return (family: AddressFamily, prefixes: readonly Prefix[]) =>
    copy(prefixes.map(prefix => formatPrefix(family, prefix)).join('\n'));
}
