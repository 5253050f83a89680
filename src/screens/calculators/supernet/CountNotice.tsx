import { formatQuantity, groupDigits } from '@/calculators/numbers';
import { MAX_PREFIX_COUNT, MIN_PREFIX_COUNT } from '@/calculators/supernet/summarizePrefixes';
import { Notice } from '@/components/Notice';

/** Explains why there is no result when the count of checked prefixes is outside the limits. */
export function CountNotice({ checkedCount }: { checkedCount: number }) {
  if (checkedCount < MIN_PREFIX_COUNT) {
    return (
      <Notice tone="info">
        {`${formatQuantity(checkedCount, 'prefix', 'prefixes')} so far. A supernet needs at least ${MIN_PREFIX_COUNT}.`}
      </Notice>
    );
  }
  if (checkedCount > MAX_PREFIX_COUNT) {
    return (
      <Notice tone="danger">
        {`This list has ${groupDigits(checkedCount)} prefixes. The limit is ${MAX_PREFIX_COUNT}. Remove or uncheck some.`}
      </Notice>
    );
  }
  return null;
}
