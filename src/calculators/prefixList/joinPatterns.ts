/** Returns a pattern that matches wherever one of `patterns` does. Their own flags are ignored. */
export function joinPatterns(patterns: readonly RegExp[], flags = ''): RegExp {
  return new RegExp(patterns.map(pattern => pattern.source).join('|'), flags);
}
