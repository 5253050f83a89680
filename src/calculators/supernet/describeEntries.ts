import type { AddressFamily } from '../address/addressFamily';
import { comparePrefixes, containsAddress, isSamePrefix } from '../address/prefix';
import type { PrefixEntry } from '../prefixList/parsePrefixList';

/** Maps each duplicate or nested entry to a note that names the line that already covers it. */
export function describeOverlaps(
  family: AddressFamily,
  entries: readonly PrefixEntry[]
): Map<PrefixEntry, string> {
  const notes = new Map<PrefixEntry, string>();
  const sortedEntries = [...entries].sort(
    (left, right) =>
      comparePrefixes(left.prefix, right.prefix) || left.lineNumber - right.lineNumber
  );
  let outerEntry: PrefixEntry | undefined;
  for (const entry of sortedEntries) {
    if (outerEntry && containsAddress(family, outerEntry.prefix, entry.prefix.network)) {
      const isDuplicate = isSamePrefix(outerEntry.prefix, entry.prefix);
      const relation = isDuplicate ? 'Duplicate of' : 'Already inside';
      notes.set(entry, `${relation} line ${outerEntry.lineNumber}`);
    } else {
      outerEntry = entry;
    }
  }
  return notes;
}

export function hasClearedHostBits(entry: PrefixEntry): boolean {
  return entry.writtenAddress !== entry.prefix.network;
}

/** Says how `entry` differs from what was written, or returns null when it does not. */
export function describeOrigin(family: AddressFamily, entry: PrefixEntry): string | null {
  if (hasClearedHostBits(entry)) {
    return `Host bits cleared from ${family.format(entry.writtenAddress)}`;
  }
  return entry.isFromRange ? 'Part of a range' : null;
}
