import { memo } from 'react';

import { LinkRow } from '@/components/LinkRow';
import { GroupedRow } from '@/components/RowGroup';
import type { ConceptCard } from '@/content/schemas';

import { StarToggle } from './StarToggle';

interface CardRowProps {
  card: ConceptCard;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onPress(cardId: string): void;
}

export const CardRow = memo(function CardRowView({
  card,
  isFirst,
  isLast,
  isSelected,
  onPress,
}: CardRowProps) {
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <LinkRow
        title={card.title}
        subtitle={card.tags.join(' · ')}
        isSelected={isSelected}
        onPress={() => onPress(card.id)}
        trailing={<StarToggle card={card} />}
      />
    </GroupedRow>
  );
});
