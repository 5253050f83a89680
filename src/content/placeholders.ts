export type PlaceholderValues = Readonly<Record<string, string>>;

export const PLACEHOLDER_PATTERN = /<[A-Z][A-Z0-9_]*>/g;

/** Returns the distinct placeholder names in `template`, without their angle brackets. */
export function findPlaceholderNames(template: string): string[] {
  return [...new Set(template.match(PLACEHOLDER_PATTERN))].map(token => token.slice(1, -1));
}

/** Returns the text to insert for `name`, on one line so that it cannot start another command. */
export function getPlaceholderValue(values: PlaceholderValues, name: string): string {
  return (values[name] ?? '').trim().replace(/[\t-\r\u0085\u2028\u2029]+/g, ' ');
}

/** Inserts each value literally, in one pass. A placeholder with no value stays as written. */
export function fillPlaceholders(template: string, values: PlaceholderValues): string {
  return template.replace(
    PLACEHOLDER_PATTERN,
    token => getPlaceholderValue(values, token.slice(1, -1)) || token
  );
}
