import { memo, useState } from 'react';

import { formatQuantity } from '@/calculators/numbers';
import type { PrefixList } from '@/calculators/prefixList/parsePrefixList';
import type { SummaryRoute } from '@/calculators/supernet/aggregateWithRouteLimit';
import type { SupernetSummary } from '@/calculators/supernet/summarizePrefixes';
import { buildSummaryConfig, type ConfigKind } from '@/calculators/supernet/summaryConfig';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { CodeBlock } from '@/components/CodeBlock';
import { Notice } from '@/components/Notice';
import { Prose } from '@/components/Prose';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getById } from '@/content/getById';
import { useCopy } from '@/hooks/useCopy';
import type { CalculatorInputs } from '@/store/calculatorStore';

const PREVIEW_LINE_COUNT = 8;

const SOURCE_SEGMENTS = [
  { value: 'supernet', label: 'Supernet' },
  { value: 'tighterSummary', label: 'Tighter summary' },
] as const;

const CONFIG_KINDS: readonly { id: ConfigKind; label: string; note: string }[] = [
  {
    id: 'prefixList',
    label: 'Prefix list',
    note: 'Each entry matches that exact prefix. Add `le` to match longer ones too.',
  },
  {
    id: 'bgp',
    label: 'BGP',
    note: 'Needs a longer prefix in the BGP table. Add `summary-only` to stop advertising those.',
  },
  { id: 'ospf', label: 'OSPF', note: 'For an ABR. The area is the one that the routes come from.' },
  {
    id: 'eigrp',
    label: 'EIGRP',
    note: 'For classic mode. Neighbors on the interface resynchronize.',
  },
  {
    id: 'discard',
    label: 'Discard route',
    note: 'At distance 254, any learned route for the same prefix wins.',
  },
];

type ConfigChoice = Pick<CalculatorInputs['supernet'], 'configSource' | 'configKind'>;

interface ConfigPickersProps extends ConfigChoice {
  onChange(change: Partial<ConfigChoice>): void;
}

const ConfigPickers = memo(function ConfigPickersView({
  configSource,
  configKind,
  onChange,
}: ConfigPickersProps) {
  return (
    <>
      <SegmentedControl
        label="Configure from"
        segments={SOURCE_SEGMENTS}
        value={configSource}
        onChange={source => onChange({ configSource: source })}
      />
      <ChipRow>
        {CONFIG_KINDS.map(({ id, label }) => (
          <Chip
            key={id}
            role="radio"
            label={label}
            isSelected={id === configKind}
            onPress={() => onChange({ configKind: id })}
          />
        ))}
      </ChipRow>
    </>
  );
});

interface ConfigSectionProps extends ConfigPickersProps {
  prefixList: PrefixList;
  summary: SupernetSummary;
  routes: readonly SummaryRoute[];
}

export const ConfigSection = memo(function ConfigSectionView({
  prefixList,
  summary,
  routes,
  configSource,
  configKind,
  onChange,
}: ConfigSectionProps) {
  const copy = useCopy();
  const [isExpanded, setIsExpanded] = useState(false);
  const sourceRoutes =
    configSource === 'supernet'
      ? [{ prefix: summary.supernet, excessAddressCount: summary.excessAddressCount }]
      : routes;
  const commandLines = buildSummaryConfig({
    family: summary.family,
    kind: configKind,
    routes: sourceRoutes.map(route => route.prefix),
    inputPrefixes: prefixList.entries.map(entry => entry.prefix),
  });
  const invalidLineCount = prefixList.invalidLines.length;
  const lines =
    invalidLineCount > 0
      ? [
          `! Does not cover ${formatQuantity(invalidLineCount, 'invalid line')} of the list`,
          ...commandLines,
        ]
      : commandLines;
  const isTruncated = !isExpanded && lines.length > PREVIEW_LINE_COUNT;
  const discardsExcess =
    configKind !== 'prefixList' &&
    sourceRoutes.some(route => route.excessAddressCount > 0 && route.prefix.length > 0);

  return (
    <Section
      title="Configuration · IOS XE"
      action={{
        label: 'Copy all',
        accessibilityLabel: 'Copy configuration',
        onPress: () => copy(lines.join('\n')),
      }}>
      <ConfigPickers configSource={configSource} configKind={configKind} onChange={onChange} />
      {discardsExcess && (
        <Notice tone="warning">
          This routes the extra addresses to `Null0` unless they have a longer route. If any are in
          use elsewhere, use the exact summary.
        </Notice>
      )}
      <CodeBlock code={(isTruncated ? lines.slice(0, PREVIEW_LINE_COUNT) : lines).join('\n')} />
      {isTruncated && (
        <Button
          isCompact
          label={`Show all ${lines.length} lines`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Prose variant="secondary" color="textSecondary">
        {getById(CONFIG_KINDS, configKind).note}
      </Prose>
    </Section>
  );
});
