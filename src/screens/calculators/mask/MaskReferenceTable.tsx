import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ipv4, IPV4_BIT_COUNT } from '@/calculators/address/ipv4';
import { IPV4_PREFIX_LENGTHS } from '@/calculators/address/ipv4Mask';
import { getMaskFormats } from '@/calculators/mask/convertMask';
import { groupDigits } from '@/calculators/numbers';
import { AppText } from '@/components/AppText';
import { GroupedRow } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { type ColorName, colors, spacing, type TextVariant } from '@/config/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const HEADINGS = ['Bits', 'Mask', 'Wildcard', 'Addresses'];

interface CellsProps {
  texts: readonly string[];
  variant: TextVariant;
  color: ColorName;
}

/** The address count needs a wide window. With large text the cells stack. */
function Cells({ texts, variant, color }: CellsProps) {
  const { isWide, isLargeText } = useWindowLayout();
  return (
    <View style={[styles.cells, isLargeText && styles.stackedCells]}>
      {texts.slice(0, isWide ? 4 : 3).map((text, index) => (
        <AppText
          key={index}
          variant={variant}
          color={color}
          style={!isLargeText && (index === 0 ? styles.lengthCell : styles.valueCell)}>
          {text}
        </AppText>
      ))}
    </View>
  );
}

interface ReferenceRowProps {
  length: number;
  isSelected: boolean;
  onSelect(length: number): void;
}

const ReferenceRow = memo(function ReferenceRowView({
  length,
  isSelected,
  onSelect,
}: ReferenceRowProps) {
  const { isNarrow } = useWindowLayout();
  const { prefix, mask, wildcard } = getMaskFormats(length);
  return (
    <GroupedRow isFirst={false} isLast={length === IPV4_BIT_COUNT}>
      <Touchable
        aria-label={`Use ${prefix}, mask ${mask}, wildcard ${wildcard}`}
        aria-selected={isSelected}
        onPress={() => onSelect(length)}
        style={[styles.row, isSelected && styles.selectedRow]}>
        <Cells
          texts={[prefix, mask, wildcard, groupDigits(ipv4.getBlockSize(length))]}
          variant={isNarrow ? 'codeCaption' : 'code'}
          color={isSelected ? 'accentText' : 'text'}
        />
      </Touchable>
    </GroupedRow>
  );
});

export function MaskReferenceTable({
  selectedLength,
  onSelect,
}: {
  selectedLength: number | null;
  onSelect(length: number): void;
}) {
  return (
    <Section title="Reference">
      <View>
        <GroupedRow isFirst isLast={false}>
          <View aria-hidden style={styles.headingRow}>
            <Cells texts={HEADINGS} variant="badge" color="textMuted" />
          </View>
        </GroupedRow>
        {IPV4_PREFIX_LENGTHS.map(length => (
          <ReferenceRow
            key={length}
            length={length}
            isSelected={length === selectedLength}
            onSelect={onSelect}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  headingRow: { backgroundColor: colors.surfaceRaised },
  row: { justifyContent: 'center' },
  selectedRow: { backgroundColor: colors.accentSurface },
  cells: { flexDirection: 'row', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  stackedCells: { flexDirection: 'column' },
  lengthCell: { width: 28 },
  valueCell: { flex: 1, textAlign: 'right' },
});
