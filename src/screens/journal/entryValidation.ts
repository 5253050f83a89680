import { groupDigits } from '@/calculators/numbers';
import { createFailure, type ParseFailure } from '@/calculators/parseResult';

export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 20_000;
/** The count appears once the text reaches this share of its limit. */
const COUNTER_THRESHOLD = 0.8;

/** Counts code points, so a character outside the Basic Multilingual Plane counts once. */
function countCharacters(text: string): number {
  return text.length - (text.match(/[\udc00-\udfff]/g)?.length ?? 0);
}

export interface LengthCheck {
  failure: ParseFailure | null;
  counterText?: string;
}

export function checkLength(text: string, maxLength: number): LengthCheck {
  const count = countCharacters(text);
  const [countText, limitText] = [count, maxLength].map(groupDigits);
  if (count > maxLength) {
    return { failure: createFailure(`${countText} characters. The limit is ${limitText}.`) };
  }
  const isNearLimit = count >= maxLength * COUNTER_THRESHOLD;
  return { failure: null, counterText: isNearLimit ? `${countText} of ${limitText}` : undefined };
}
