import { collapseWhitespace } from '@/calculators/normalizeText';
import type { JournalEntry, JournalTag } from '@/services/records';

const EXCERPT_LENGTH = 200;
const LEADING_CONTEXT_LENGTH = 30;

export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

/** Lowercases without moving any offset, and undoes iOS's curly quotes. */
function foldText(text: string): string {
  // U+0130 is the only character whose lowercase form is longer.
  return text
    .replace(/\u0130/g, 'i')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}

// Entries are immutable, so each is folded once and not on every keystroke.
const foldedEntries = new WeakMap<JournalEntry, { title: string; body: string }>();

function getFoldedEntry(entry: JournalEntry) {
  let foldedEntry = foldedEntries.get(entry);
  if (!foldedEntry) {
    foldedEntry = { title: foldText(entry.title), body: foldText(entry.body) };
    foldedEntries.set(entry, foldedEntry);
  }
  return foldedEntry;
}

/** The query is plain text, matched in any letter case against the title and the body. */
export function filterEntries(
  entries: readonly JournalEntry[],
  searchText: string,
  tag: JournalTag | null
): JournalEntry[] {
  const query = foldText(searchText.trim());
  const matchesQuery = (entry: JournalEntry) => {
    const { title, body } = getFoldedEntry(entry);
    return title.includes(query) || body.includes(query);
  };
  return entries.filter(
    entry => (tag === null || entry.tag === tag) && (query === '' || matchesQuery(entry))
  );
}

/** Returns the part of the body around the first match, or its start when the body has none. */
export function getExcerpt(entry: JournalEntry, searchText: string): Excerpt {
  const { body } = entry;
  const query = foldText(searchText.trim());
  const matchIndex = query === '' ? -1 : getFoldedEntry(entry).body.indexOf(query);
  if (matchIndex < 0) {
    return {
      before: collapseWhitespace(body.trimStart().slice(0, EXCERPT_LENGTH)),
      match: '',
      after: '',
    };
  }
  const startIndex = Math.max(matchIndex - LEADING_CONTEXT_LENGTH, 0);
  const endIndex = matchIndex + query.length;
  const context = collapseWhitespace(body.slice(startIndex, matchIndex));
  return {
    before: startIndex > 0 ? `…${context.replace(/^\S* /, '')}` : context,
    match: body.slice(matchIndex, endIndex),
    after: collapseWhitespace(body.slice(endIndex, endIndex + EXCERPT_LENGTH)),
  };
}
