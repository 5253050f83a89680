import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { insetSurface, spacing } from '@/config/theme';
import {
  fillPlaceholders,
  PLACEHOLDER_PATTERN,
  type PlaceholderValues,
} from '@/content/placeholders';
import { useCopy } from '@/hooks/useCopy';

import { AppText, TextSpan } from './AppText';
import { IconButton } from './IconButton';
import { HORIZONTAL_SCROLL_PROPS } from './scrollProps';

const NO_VALUES: PlaceholderValues = {};
/** Captures a comment line or a device prompt, or else a placeholder. */
const HIGHLIGHT_PATTERN = new RegExp(
  `(^ *(?:!(?: .*)?|# .*)$|^[\\w()/:-]+#(?= ))|(${PLACEHOLDER_PATTERN.source})`,
  'm'
);

function highlightCode(code: string, values: PlaceholderValues): ReactNode[] {
  // `split` repeats three parts: plain text, then the two capture groups, one of them undefined.
  return code.split(HIGHLIGHT_PATTERN).map((part, index) =>
    index % 3 === 0 || !part ? (
      part
    ) : (
      <TextSpan key={index} color={index % 3 === 1 ? 'textMuted' : 'accentText'}>
        {fillPlaceholders(part, values)}
      </TextSpan>
    )
  );
}

interface CodeBlockProps {
  code: string;
  placeholderValues?: PlaceholderValues;
  /** Adds a copy button with this label. */
  copyLabel?: string;
}

/** Monospaced text that never wraps. The scroll indicator shows that a line continues. */
export const CodeBlock = memo(function CodeBlockView({
  code,
  placeholderValues = NO_VALUES,
  copyLabel,
}: CodeBlockProps) {
  const copy = useCopy();
  return (
    <View style={styles.block}>
      <ScrollView
        {...HORIZONTAL_SCROLL_PROPS}
        showsHorizontalScrollIndicator
        persistentScrollbar
        indicatorStyle="white"
        contentContainerStyle={styles.content}>
        <AppText variant="code">{highlightCode(code, placeholderValues)}</AppText>
      </ScrollView>
      {copyLabel !== undefined && (
        <IconButton
          icon="copy"
          label={copyLabel}
          onPress={() => copy(fillPlaceholders(code, placeholderValues))}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  block: { ...insetSurface, alignItems: 'flex-start', flexDirection: 'row', overflow: 'hidden' },
  content: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
