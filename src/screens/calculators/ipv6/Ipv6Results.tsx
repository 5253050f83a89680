import { TextSpan } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

import { PrimaryResult } from '../parts/PrimaryResult';
import { ResultRow, StackedResultRow } from '../parts/ResultRow';
import type { Ipv6Description } from './describeIpv6';

export function Ipv6Results({ description }: { description: Ipv6Description }) {
  const { classification, compressed, fullForm, networkResults, wordResults } = description;
  const { scope, multicastScope, specialRange } = classification;
  return (
    <>
      <PrimaryResult {...compressed}>
        <Row>
          <Badge label={scope} color={scope === 'Reserved' ? 'warning' : 'teal'} />
          {multicastScope && <Badge label={`${multicastScope} scope`} color="blue" />}
          {specialRange && <Badge label={specialRange.label} color="warning" />}
        </Row>
      </PrimaryResult>
      <RowGroup>
        <StackedResultRow {...fullForm}>
          {fullForm.value.split(/(0000:?)/).map((part, index) => (
            <TextSpan key={index} color={index % 2 === 1 ? 'textMuted' : 'text'}>
              {part}
            </TextSpan>
          ))}
        </StackedResultRow>
        {networkResults.map(result => (
          <StackedResultRow key={result.label} {...result} />
        ))}
        {wordResults.map(result => (
          <ResultRow key={result.label} {...result} />
        ))}
      </RowGroup>
    </>
  );
}
