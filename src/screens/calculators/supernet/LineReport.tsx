import { AppText } from '@/components/AppText';

/** A pasted line can be 500,000 characters long. */
const MAX_QUOTED_LENGTH = 160;

interface LineReportProps {
  lineNumber: number;
  text: string;
  message: string;
  hint?: string;
}

/** Quotes a line that was invalid or skipped, and says why. */
export function LineReport({ lineNumber, text, message, hint }: LineReportProps) {
  const quote = text.slice(0, MAX_QUOTED_LENGTH).replace(/\s+/g, ' ');
  return (
    <>
      <AppText variant="label">
        Line {lineNumber}
        {'  '}
        <AppText variant="code">{text.length > MAX_QUOTED_LENGTH ? `${quote}…` : quote}</AppText>
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {hint === undefined ? message : `${message}. ${hint}`}
      </AppText>
    </>
  );
}
