/** The rejection of `Clipboard.copy` for text that the platform cannot hold. */
export class ClipboardLimitError extends RangeError {}
