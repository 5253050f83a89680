import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { insetSurface, spacing } from '@/config/theme';
import {
  fillPlaceholders,
  PLACEHOLDER_PATTERN,
  type PlaceholderValues,
} from '@/content/placeholders';
import { useCopy } from '@/hooks/useCopy';

import { AppText, TextSpan } from './AppText';
import { IconButton } from './IconButton';
import { SideScrollView } from './SideScrollView';

const SIDE_PADDING = 14;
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

/** Monospaced text that never wraps.  */
export const CodeBlock = memo(function CodeBlockView({
  code,
  placeholderValues = NO_VALUES,
  copyLabel,
}: CodeBlockProps) {
  const copy = useCopy();
  return (
    <View style={styles.block}>
      <SideScrollView
        fadeColor="surfaceInset"
        endPadding={SIDE_PADDING}
        contentStyle={styles.content}>
        <AppText variant="code">{highlightCode(code, placeholderValues)}</AppText>
      </SideScrollView>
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
  content: { paddingHorizontal: SIDE_PADDING, paddingVertical: spacing.md },
});
