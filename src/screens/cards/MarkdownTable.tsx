import { StyleSheet, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { Prose } from '@/components/Prose';
import { SideScrollView } from '@/components/SideScrollView';
import { cardSurface, colors, spacing } from '@/config/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** An upper bound for the average character width of the cell font. */
const CHARACTER_WIDTH = 8.6;
const CELL_PADDING = 10;

/** Returns a cell's text in the form that `Prose` draws. */
function extractText(node: ASTNode): string {
  if (node.type === 'code_inline') {
    return `\`${node.content}\``;
  }
  return node.type === 'text' ? node.content : node.children.map(extractText).join('');
}

/** A column is at least as wide as its longest word, so an address never breaks. */
function measureColumn(cells: readonly string[], fontScale: number) {
  const wordLengths = cells
    .flatMap(cell => cell.replace(/`/g, '').split(' '))
    .map(word => word.length);
  return {
    flexGrow: Math.max(...cells.map(cell => cell.length)),
    width: Math.max(...wordLengths) * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING,
  };
}

/** Fills the width, and scrolls sideways when its columns cannot fit. */
export function MarkdownTable({ table }: { table: ASTNode }) {
  const { fontScale } = useWindowLayout();
  const rows = table.children
    .flatMap(section => section.children)
    .map(row => row.children.map(extractText));
  const columnStyles = (rows[0] ?? []).map((_, column) =>
    measureColumn(
      rows.map(row => row[column] ?? ''),
      fontScale
    )
  );
  return (
    <View style={styles.table}>
      <SideScrollView fadeColor="surface" endPadding={CELL_PADDING} contentStyle={styles.fill}>
        <View style={styles.fill}>
          {rows.map((cells, rowIndex) => (
            <View
              key={rowIndex}
              accessible
              style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.bodyRow]}>
              {cells.map((cell, column) => (
                <Prose
                  key={column}
                  variant={rowIndex === 0 ? 'label' : 'secondary'}
                  color={rowIndex === 0 ? 'textSecondary' : 'text'}
                  style={[styles.cell, columnStyles[column]]}>
                  {cell}
                </Prose>
              ))}
            </View>
          ))}
        </View>
      </SideScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { ...cardSurface, overflow: 'hidden' },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.surfaceRaised },
  bodyRow: { borderTopColor: colors.border, borderTopWidth: 1 },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: spacing.sm },
});
