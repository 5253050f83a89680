import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Markdown, {
  type ASTNode,
  MarkdownIt,
  type RenderRules,
} from 'react-native-markdown-display';

import { AppText } from '@/components/AppText';
import { CodeBlock } from '@/components/CodeBlock';
import { colors, fonts, radii, spacing } from '@/config/theme';

import { MarkdownTable } from './MarkdownTable';

/** The typographer would rewrite the quotes and dashes of commands. */
const PARSER = MarkdownIt({ typographer: false });

function hasAncestor(ancestors: readonly ASTNode[], type: string): boolean {
  return ancestors.some(ancestor => ancestor.type === type);
}

/** A rule for each element that the cards use. A content test refuses any other element. */
const RULES: RenderRules = {
  body: ({ key }, children) => (
    <View key={key} style={styles.body}>
      {children}
    </View>
  ),
  heading2: ({ key }, children) => (
    <View key={key} style={styles.heading}>
      {children}
    </View>
  ),
  paragraph: ({ key }, children) => <View key={key}>{children}</View>,
  textgroup: ({ key }, children, ancestors) =>
    hasAncestor(ancestors, 'heading2') ? (
      <AppText key={key} role="heading" variant="lead">
        {children}
      </AppText>
    ) : (
      <AppText key={key} style={styles.readingText}>
        {children}
      </AppText>
    ),
  text: ({ content }) => content,
  softbreak: () => ' ',
  strong: ({ key }, children) => (
    <Text key={key} style={styles.strong}>
      {children}
    </Text>
  ),
  em: ({ key }, children) => (
    <Text key={key} style={styles.emphasis}>
      {children}
    </Text>
  ),
  code_inline: ({ key, content }) => (
    <Text key={key} style={styles.inlineCode}>
      {content}
    </Text>
  ),
  fence: ({ key, content }) => <CodeBlock key={key} code={content.trimEnd()} />,
  blockquote: ({ key }, children) => (
    <View key={key} style={styles.quote}>
      {children}
    </View>
  ),
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: ({ key, index }, children, ancestors) => (
    <View key={key} style={styles.listItem}>
      <AppText color="accent" style={[styles.readingText, styles.listMarker]}>
        {hasAncestor(ancestors, 'ordered_list') ? `${index + 1}.` : '•'}
      </AppText>
      <View style={styles.listContent}>{children}</View>
    </View>
  ),
  table: node => <MarkdownTable key={node.key} table={node} />,
};

function renderList({ key }: ASTNode, children: ReactNode[]) {
  return (
    <View key={key} style={styles.list}>
      {children}
    </View>
  );
}

export function CardMarkdown({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={PARSER} rules={RULES}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  body: { gap: 14, paddingVertical: spacing.sm },
  heading: { marginBottom: -spacing.xs, marginTop: spacing.md },
  readingText: { fontSize: 16, lineHeight: 25 },
  strong: { fontFamily: fonts.semiBold },
  emphasis: { fontFamily: fonts.italic },
  inlineCode: { color: colors.accentText, fontFamily: fonts.mono, fontSize: 14.5 },
  quote: {
    backgroundColor: colors.surface,
    borderLeftColor: colors.accent,
    borderLeftWidth: 3,
    borderRadius: radii.sm,
    padding: spacing.md,
  },
  list: { gap: spacing.sm },
  listItem: { flexDirection: 'row', gap: 6 },
  listMarker: { fontFamily: fonts.semiBold, minWidth: 16 },
  listContent: { flex: 1 },
});
