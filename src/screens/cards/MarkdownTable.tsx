import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { AppText } from '@/components/AppText';
import { SideScrollView } from '@/components/SideScrollView';
import { cardSurface, colors, fonts, spacing } from '@/config/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** An upper bound for the average character width of the cell font. */
const CHARACTER_WIDTH = 8.6;
const CELL_PADDING = 10;

const SPAN_STYLES: Record<string, TextStyle> = {
  strong: { color: colors.accentText, fontFamily: fonts.semiBold },
  em: { fontFamily: fonts.italic },
  code_inline: { fontFamily: fonts.mono, fontSize: 13 },
};

function extractText(node: ASTNode): string {
  return node.children.length > 0 ? node.children.map(extractText).join('') : node.content;
}

function renderSpan(node: ASTNode): ReactNode {
  if (node.type === 'text') {
    return node.content;
  }
  return (
    <Text key={node.key} style={SPAN_STYLES[node.type]}>
      {node.children.length > 0 ? node.children.map(renderSpan) : node.content}
    </Text>
  );
}

/** A column is at least as wide as its longest word, so an address never breaks. */
function measureColumn(cells: readonly string[], fontScale: number) {
  const wordLengths = cells.flatMap(cell => cell.split(' ')).map(word => word.length);
  return {
    flexGrow: Math.max(...cells.map(cell => cell.length)),
    width: Math.max(...wordLengths) * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING,
  };
}

/** Fills the width, and scrolls sideways when its columns cannot fit. */
export function MarkdownTable({ table }: { table: ASTNode }) {
  const { fontScale } = useWindowLayout();
  const rows = table.children.flatMap(section => section.children).map(row => row.children);
  const columnStyles = (rows[0] ?? []).map((_, column) =>
    measureColumn(rows.flatMap(row => row[column] ?? []).map(extractText), fontScale)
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
                <AppText
                  key={column}
                  variant={rowIndex === 0 ? 'label' : 'secondary'}
                  color={rowIndex === 0 ? 'textSecondary' : 'text'}
                  style={[styles.cell, columnStyles[column]]}>
                  {cell.children.map(renderSpan)}
                </AppText>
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
