import { formatQuantity } from '@/calculators/numbers';
import type { LoadStatus } from '@/store/loadStatus';
import { usePrefsStore } from '@/store/StoreContext';

import { Notice } from './Notice';

interface StorageNoticeProps {
  /** What was being read, as the start of a sentence: "Your journal". */
  subject: string;
  status: LoadStatus;
  unreadableCount?: number;
  onRetry(): void;
}

/** Reports a failed read or unreadable records. Renders nothing when there is neither. */
export function StorageNotice({
  subject,
  status,
  unreadableCount = 0,
  onRetry,
}: StorageNoticeProps) {
  if (status === 'failed') {
    return (
      <Notice tone="danger" action={{ label: 'Retry', onPress: onRetry }}>
        {`${subject} could not be read. Nothing was deleted.`}
      </Notice>
    );
  }
  if (unreadableCount > 0) {
    return (
      <Notice tone="warning">
        {`${formatQuantity(unreadableCount, 'damaged record')} could not be shown. Nothing was deleted.`}
      </Notice>
    );
  }
  return null;
}

export function PrefsNotice() {
  const status = usePrefsStore(state => state.status);
  const load = usePrefsStore(state => state.load);
  return (
    <StorageNotice
      subject="Your bookmarks, filters and playbook runs"
      status={status}
      onRetry={load}
    />
  );
}
