import { useCallback } from 'react';

import { showErrorToast, showSuccessToast } from '@/components/Toast';
import { ClipboardLimitError } from '@/services/ClipboardLimitError';
import { useServices } from '@/store/StoreContext';

/** Returns a function that copies its text and shows the outcome in a toast. */
export function useCopy(): (text: string) => Promise<void> {
  const { clipboard } = useServices();
  return useCallback(
    text =>
      clipboard.copy(text).then(
        () => showSuccessToast('Copied'),
        error =>
          showErrorToast(
            error instanceof ClipboardLimitError
              ? 'Copy failed. Too much text at once.'
              : 'Copy failed'
          )
      ),
    [clipboard]
  );
}
