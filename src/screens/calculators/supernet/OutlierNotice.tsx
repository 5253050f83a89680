import type { AddressFamily } from '@/calculators/address/addressFamily';
import { formatPrefix, type Prefix } from '@/calculators/address/prefix';
import type { Outlier } from '@/calculators/supernet/findOutlier';
import { Notice } from '@/components/Notice';

interface OutlierNoticeProps {
  family: AddressFamily;
  outlier: Outlier;
  onLeaveOut(prefix: Prefix): void;
}

export function OutlierNotice({ family, outlier, onLeaveOut }: OutlierNoticeProps) {
  const { prefix, removedPrefixes, remainingSupernet, widenedBitCount } = outlier;
  return (
    <Notice
      tone="warning"
      action={{ label: 'Leave it out', onPress: () => removedPrefixes.forEach(onLeaveOut) }}>
      {`\`${formatPrefix(family, prefix)}\` widens the supernet by ${widenedBitCount} bits. Without it you get \`${formatPrefix(family, remainingSupernet)}\`.`}
    </Notice>
  );
}
