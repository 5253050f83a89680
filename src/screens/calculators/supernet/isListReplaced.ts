/** Longer than any one value that a correction replaces, such as an IPv4 prefix. */
const MIN_REPLACED_LENGTH = 20;

/** True when an edit clears the text or pastes over much of it, so that it is another list. */
export function isListReplaced(previousText: string, nextText: string): boolean {
  const maxCommonLength = Math.min(previousText.length, nextText.length);
  let commonLength = 0;
  while (commonLength < maxCommonLength && previousText[commonLength] === nextText[commonLength]) {
    commonLength++;
  }
  for (let index = -1; commonLength < maxCommonLength; index--) {
    if (previousText.at(index) !== nextText.at(index)) {
      break;
    }
    commonLength++;
  }
  const removedLength = previousText.length - commonLength;
  const insertedLength = nextText.length - commonLength;
  return nextText === '' || (removedLength >= MIN_REPLACED_LENGTH && insertedLength > 0);
}
