import { useCallback } from 'react';

import { showErrorToast, showSuccessToast } from '@/components/Toast';
import { useServices } from '@/store/StoreContext';

/** Returns a function that copies its text and shows the outcome in a toast. */
export function useCopy(): (text: string) => Promise<void> {
  const { clipboard } = useServices();
  return useCallback(
    text =>
      clipboard.copy(text).then(
        () => showSuccessToast('Copied'),
        () => showErrorToast('Copy failed')
      ),
    [clipboard]
  );
}
