import { memo } from 'react';

import { formatAddressCount } from '@/calculators/address/addressCount';
import type { Address, AddressFamily } from '@/calculators/address/addressFamily';
import { formatPrefix, type Prefix } from '@/calculators/address/prefix';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';

import { CopyTarget } from '../parts/CopyTarget';
import { FittedValue } from '../parts/FittedValue';

interface RouteRowProps extends Prefix {
  family: AddressFamily;
  excessAddressCount: Address;
}

export const RouteRow = memo(function RouteRowView({
  family,
  excessAddressCount,
  ...prefix
}: RouteRowProps) {
  const cidr = formatPrefix(family, prefix);
  const hasExcess = excessAddressCount > 0;
  const status = hasExcess ? `${formatAddressCount(excessAddressCount)} extra` : 'Exact';
  return (
    <CopyTarget description={`${cidr}, ${status}`} copyText={cidr}>
      <Row isSpread>
        <FittedValue text={cidr} />
        <Badge label={status} color={hasExcess ? 'warning' : 'success'} />
      </Row>
    </CopyTarget>
  );
});
