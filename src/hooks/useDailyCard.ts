import { parseISO } from 'date-fns/parseISO';

import { getDailyCard } from '@/content/cardCatalog';
import type { ConceptCard } from '@/content/schemas';
import { usePrefsStore } from '@/store/StoreContext';

import { useToday } from './useToday';

export function useDailyCard(): ConceptCard {
  const installDate = usePrefsStore(state => state.prefs.installDate);
  // `parseISO` reads a date with no time as local midnight; `new Date` would read it as UTC.
  return getDailyCard(parseISO(installDate), useToday());
}
