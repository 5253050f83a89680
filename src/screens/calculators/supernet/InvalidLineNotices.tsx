import { View } from 'react-native';

import { formatQuantity, groupDigits } from '@/calculators/numbers';
import type { InvalidLine } from '@/calculators/prefixList/parsePrefixList';
import { Notice } from '@/components/Notice';

import { LineReport } from './LineReport';
import { useShowAll } from './useShowAll';

const PREVIEW_LINE_COUNT = 3;

interface InvalidLineNoticesProps {
  errorLines: readonly InvalidLine[];
  /** Lines that more typing can complete. They become errors when the field blurs. */
  unfinishedLines: readonly InvalidLine[];
}

export function InvalidLineNotices({ errorLines, unfinishedLines }: InvalidLineNoticesProps) {
  const showAll = useShowAll();
  const [unfinishedLine] = unfinishedLines;
  const showAllAction = {
    label: `Show all ${groupDigits(errorLines.length + unfinishedLines.length)} invalid lines`,
    onPress: () => showAll('invalidLines'),
  };
  return (
    <>
      {errorLines.length > 0 && (
        <Notice
          tone="danger"
          announcement={formatQuantity(errorLines.length, 'invalid line')}
          action={errorLines.length > PREVIEW_LINE_COUNT ? showAllAction : null}>
          {errorLines.slice(0, PREVIEW_LINE_COUNT).map(({ lineNumber, text, failure }) => (
            <View key={lineNumber}>
              <LineReport
                lineNumber={lineNumber}
                text={text}
                message={failure.message}
                hint={failure.hint}
              />
            </View>
          ))}
        </Notice>
      )}
      {unfinishedLine && (
        <Notice tone="info">
          {unfinishedLines.length === 1
            ? `Line ${unfinishedLine.lineNumber} is unfinished and not counted yet.`
            : `${formatQuantity(unfinishedLines.length, 'line')} are unfinished and not counted yet.`}
        </Notice>
      )}
    </>
  );
}
