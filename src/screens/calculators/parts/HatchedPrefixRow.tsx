import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAddressCount } from '@/calculators/address/addressCount';
import type { AddressFamily } from '@/calculators/address/addressFamily';
import { formatPrefix, type Prefix } from '@/calculators/address/prefix';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { spacing } from '@/config/theme';

import { CopyTarget } from './CopyTarget';
import { COPY_ICON_WIDTH, FittedValue } from './FittedValue';
import { HatchedSwatch } from './Swatch';

const SWATCH_WIDTH = 18;

/** A prefix that the address map draws hatched, with its size. */
export const HatchedPrefixRow = memo(function HatchedPrefixRowView({
  family,
  ...prefix
}: Prefix & { family: AddressFamily }) {
  const cidr = formatPrefix(family, prefix);
  const noun = prefix.length === family.bitCount ? 'address' : 'addresses';
  const size = `${formatAddressCount(family.getBlockSize(prefix.length))} ${noun}`;
  return (
    <CopyTarget description={`${cidr}, ${size}`} copyText={cidr}>
      <Row isSpread>
        <View style={styles.prefix}>
          <HatchedSwatch />
          <FittedValue text={cidr} reservedWidth={COPY_ICON_WIDTH + SWATCH_WIDTH} />
        </View>
        <AppText variant="caption" color="textMuted">
          {size}
        </AppText>
      </Row>
    </CopyTarget>
  );
});

const styles = StyleSheet.create({
  prefix: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
});
