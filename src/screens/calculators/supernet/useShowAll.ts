import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { SupernetListKind } from '@/navigation/types';

/** How many rows of a long list the Supernet screen shows before "Show all". */
export const PREVIEW_ROW_COUNT = 4;

/** Returns a function that opens a whole list on its own, virtualized screen. */
export function useShowAll(): (listKind: SupernetListKind) => void {
  const navigation = useRootNavigation();
  return listKind => navigation.navigate('SupernetList', { listKind });
}
