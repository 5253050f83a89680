import { IconToggle } from '@/components/IconButton';
import { showErrorToast } from '@/components/Toast';
import type { ConceptCard } from '@/content/schemas';
import { useCardStore } from '@/store/StoreContext';

export function StarToggle({ card: { id, title } }: { card: ConceptCard }) {
  const isStarred = useCardStore(state => state.starredIds.has(id));
  const toggleStar = useCardStore(state => state.toggleStar);
  const handlePress = async () => {
    if (!(await toggleStar(id))) {
      showErrorToast('Star not saved. Try again.');
    }
  };
  return <IconToggle icon="star" label={`Star: ${title}`} isOn={isStarred} onPress={handlePress} />;
}
