import type { Eui64 } from '@/calculators/ipv6/eui64';
import { AppText, TextSpan } from '@/components/AppText';
import { RowGroup } from '@/components/RowGroup';

import { type Result } from '../parts/report';
import { StackedResultRow } from '../parts/ResultRow';

export function listEui64Results(eui64: Eui64): [interfaceId: Result, linkLocal: Result] {
  return [
    { label: 'EUI-64 interface ID', value: eui64.interfaceId },
    { label: 'Link-local address', value: eui64.linkLocalAddress },
  ];
}

export function Eui64Results({ eui64 }: { eui64: Eui64 }) {
  const [interfaceIdResult, linkLocalResult] = listEui64Results(eui64);
  // "021a:2bff:fe3c:4d5e": the U/L bit is in the second digit, and ff:fe is at 7..11.
  const { interfaceId } = eui64;
  return (
    <>
      <RowGroup>
        <StackedResultRow {...interfaceIdResult}>
          {interfaceId.slice(0, 1)}
          <TextSpan color="teal">{interfaceId.slice(1, 2)}</TextSpan>
          {interfaceId.slice(2, 7)}
          <TextSpan color="accentText">{interfaceId.slice(7, 12)}</TextSpan>
          {interfaceId.slice(12)}
        </StackedResultRow>
        <StackedResultRow {...linkLocalResult} />
      </RowGroup>
      <AppText variant="caption" color="textMuted">
        <TextSpan color="accentText">ff:fe</TextSpan> goes in the middle, and the{' '}
        <TextSpan color="teal">U/L bit</TextSpan> is flipped.
      </AppText>
    </>
  );
}
