/** Returns bundled prose without the backticks that mark its inline code. */
export function removeBackticks(text: string): string {
  return text.replace(/`/g, '');
}
