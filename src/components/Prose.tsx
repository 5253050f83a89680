import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fonts, typography } from '@/config/theme';

import { AppText, type AppTextProps } from './AppText';

/** Bundled prose, in which `backticks` mark monospaced commands. */
export const Prose = memo(function ProseView({
  children,
  ...textProps
}: AppTextProps & { children: string }) {
  // Plex Mono looks larger than Inter at the same size.
  const codeSize = { fontSize: typography[textProps.variant ?? 'body'].fontSize - 1 };
  return (
    <AppText {...textProps}>
      {children.split('`').map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} style={[styles.code, codeSize]}>
            {part}
          </Text>
        )
      )}
    </AppText>
  );
});

const styles = StyleSheet.create({
  code: { fontFamily: fonts.mono },
});
