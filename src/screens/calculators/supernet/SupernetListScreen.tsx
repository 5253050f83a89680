import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Prefix } from '@/calculators/address/prefix';
import { DetailHeader } from '@/components/DetailHeader';
import { ListBody } from '@/components/ListBody';
import { GroupedRow } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { spacing } from '@/config/theme';
import type { RootScreenProps, SupernetListKind } from '@/navigation/types';

import { CardWidthProvider } from '../parts/CardWidthProvider';
import { HatchedPrefixRow } from '../parts/HatchedPrefixRow';
import { useCopyPrefixes } from '../useCopyPrefixes';
import { EntryRow } from './EntryRow';
import { LineReport } from './LineReport';
import { RouteRow } from './RouteRow';
import { useSupernet } from './useSupernet';

const TITLES: Record<SupernetListKind, string> = {
  entries: 'How your list was read',
  invalidLines: 'Invalid lines',
  skippedLines: 'Skipped lines',
  excess: 'Beyond your list',
  routes: 'Tighter summary',
};

function GroupedList<Item>({
  items,
  renderRow,
}: {
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
}) {
  return (
    <ListBody
      items={items}

      initialRowCount={16}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
    />
  );
}

function LineRow(reportProps: Parameters<typeof LineReport>[0]) {
  return (
    <View accessible style={styles.lineRow}>
      <LineReport {...reportProps} />
    </View>
  );
}

/** One of the Supernet screen's lists in full. */
export function SupernetListScreen({ navigation, route }: RootScreenProps<'SupernetList'>) {
  const { listKind } = route.params;
  const { analysis, routes, setChecked } = useSupernet();
  const copyPrefixes = useCopyPrefixes();
  if (!analysis) {
    return null;
  }
  const { family, entries, invalidLines, skippedLines } = analysis.prefixList;
  const excessPrefixes = analysis.summary?.excessPrefixes ?? [];

  const lists: Record<SupernetListKind, ReactElement> = {
    entries: (
      <GroupedList
        items={entries}
        renderRow={entry => (
          <EntryRow analysis={analysis} entry={entry} onCheckChange={setChecked} />
        )}
      />
    ),
    invalidLines: (
      <GroupedList
        items={invalidLines}
        renderRow={line => <LineRow {...line} {...line.failure} />}
      />
    ),
    skippedLines: (
      <GroupedList
        items={skippedLines}
        renderRow={line => <LineRow {...line} message={line.skipReason} />}
      />
    ),
    excess: (
      <GroupedList
        items={excessPrefixes}
        renderRow={prefix => <HatchedPrefixRow family={family} {...prefix} />}
      />
    ),
    routes: (
      <GroupedList
        items={routes}
        renderRow={({ prefix, excessAddressCount }) => (
          <RouteRow family={family} {...prefix} excessAddressCount={excessAddressCount} />
        )}
      />
    ),
  };
  const prefixSources: Partial<Record<SupernetListKind, () => readonly Prefix[]>> = {
    entries: () => [...analysis.checkedEntries].map(entry => entry.prefix),
    excess: () => excessPrefixes,
    routes: () => routes.map(({ prefix }) => prefix),
  };
  const getPrefixes = prefixSources[listKind];
  const copyLabel = listKind === 'entries' ? 'Copy checked' : 'Copy all';

  return (
    <Screen>
      <DetailHeader
        title={TITLES[listKind]}
        onBack={navigation.goBack}
        action={
          getPrefixes && (
            <TextButton label={copyLabel} onPress={() => copyPrefixes(family, getPrefixes())} />
          )
        }
      />
      <CardWidthProvider isTwoColumn={false}>{lists[listKind]}</CardWidthProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lineRow: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
