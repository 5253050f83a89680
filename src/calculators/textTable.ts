/** Formats `rows` as space-aligned columns with no trailing spaces. */
export function formatTextTable(rows: readonly (readonly string[])[]): string {
  const columnWidths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      columnWidths[index] = Math.max(columnWidths[index] ?? 0, cell.length);
    });
  }
  const formatRow = (row: readonly string[]) =>
    row.map((cell, index) => cell.padEnd(columnWidths[index] ?? 0)).join('  ');
  return rows.map(row => formatRow(row).trimEnd()).join('\n');
}
