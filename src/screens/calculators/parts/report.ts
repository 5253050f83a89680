import { formatTextTable } from '@/calculators/textTable';

export interface Result {
  label: string;
  value: string;
  /** The plain value, where `value` groups its digits. */
  copyText?: string;
  /** `words` is set in the text font and may wrap. `absent` explains why there is nothing to copy. */
  kind?: 'words' | 'absent';
}

/** Formats `results` as a labeled block for a change ticket. */
export function formatReport(results: readonly Result[]): string {
  return formatTextTable(
    results.map(({ label, value, copyText = value }) => [`${label}:`, copyText])
  );
}
