import { AppText } from './AppText';

export function SourceCitation({ citation }: { citation: string }) {
  return (
    <AppText variant="caption" color="textMuted">
      Source: {citation}
    </AppText>
  );
}
