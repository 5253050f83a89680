const NON_ASCII_PATTERN = /[^\t\n\r -~]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

function normalizeCharacter(character: string): string {
  if (/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/.test(character)) {
    return '';
  }
  if (/[\v\f\u0085\u2028\u2029]/.test(character)) {
    return '\n';
  }
  if (/[\u2010-\u2015\u2212]/.test(character)) {
    return '-';
  }
  if (/[\u2018-\u201b]/.test(character)) {
    return "'";
  }
  if (/[\u201c-\u201f]/.test(character)) {
    return '"';
  }
  if (/[\u3002\uff61]/.test(character)) {
    return '.';
  }
  if (/[\uff01-\uff5e]/.test(character)) {
    return String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET);
  }
  return character < ' ' || /\s/.test(character) ? ' ' : character;
}

/**
 * Undoes what word processors, chat clients and terminals do to copied text: removes zero-width
 * characters and maps Unicode spaces, dashes, quotes and full-width forms to ASCII.
 */
export function normalizeText(text: string): string {
  return text.replace(NON_ASCII_PATTERN, normalizeCharacter);
}

/** Normalizes the text of a single-value field. */
export function normalizeField(text: string): string {
  return normalizeText(text).trim();
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}
