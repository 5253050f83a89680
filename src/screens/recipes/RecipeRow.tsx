import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { LinkRow } from '@/components/LinkRow';
import { GroupedRow } from '@/components/RowGroup';
import { SectionHeader } from '@/components/Section';
import { spacing } from '@/config/theme';
import type { Recipe } from '@/content/schemas';

const SHOWN_TAG_COUNT = 3;

const CATEGORY_ICONS: Record<string, IconName> = {
  'Routing protocols': 'playbook',
  Switching: 'subnet',
  Security: 'shield',
  VPN: 'lock',
  QoS: 'gauge',
  NAT: 'swap',
  NTP: 'clock',
  DHCP: 'server',
  Wireless: 'wifi',
  Programmability: 'braces',
  Automation: 'workflow',
};

interface RecipeRowProps {
  recipe: Recipe;
  isFirstInCategory: boolean;
  isLastInCategory: boolean;
  isSelected: boolean;
  onPress(recipeId: string): void;
}

export const RecipeRow = memo(function RecipeRowView({
  recipe,
  isFirstInCategory,
  isLastInCategory,
  isSelected,
  onPress,
}: RecipeRowProps) {
  const { id, category, title, platform, tags } = recipe;
  return (
    <View style={isLastInCategory && styles.lastRow}>
      {isFirstInCategory && <SectionHeader title={category} icon={CATEGORY_ICONS[category]} />}
      <GroupedRow isFirst={isFirstInCategory} isLast={isLastInCategory}>
        <LinkRow
          title={title}
          subtitle={`${platform} · ${tags.slice(0, SHOWN_TAG_COUNT).join(', ')}`}
          isSelected={isSelected}
          onPress={() => onPress(id)}
        />
      </GroupedRow>
    </View>
  );
});

const styles = StyleSheet.create({
  lastRow: { marginBottom: spacing.sm },
});
