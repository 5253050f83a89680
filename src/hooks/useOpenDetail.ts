import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import type { RelatedLink } from '@/content/schemas';

import { useOpenLink } from './useOpenLink';
import { useWindowLayout } from './useWindowLayout';

interface SelectionStore {
  setState(state: { selectedId: string }): void;
}

/** Returns a list row's press handler: it selects the row and, without a split view, pushes it. */
export function useOpenDetail(kind: RelatedLink['kind'], store: SelectionStore) {
  const { isSplitView } = useWindowLayout();
  const openLink = useOpenLink();
  return useCallback(
    (id: string) => {
      Keyboard.dismiss();
      store.setState({ selectedId: id });
      if (!isSplitView) {
        openLink({ kind, id });
      }
    },
    [kind, store, isSplitView, openLink]
  );
}
