import { CALCULATORS } from './calculatorCatalog';
import { CARDS } from './cardCatalog';
import { getById } from './getById';
import { PLAYBOOKS } from './playbookCatalog';
import { QUESTIONS } from './questionCatalog';
import { RECIPES } from './recipeCatalog';
import { removeBackticks } from './removeBackticks';
import type { RelatedLink } from './schemas';

/** Returns the two lines that name the target of `link`. Throws if the target does not exist. */
export function describeLink({ kind, id }: RelatedLink): { title: string; subtitle: string } {
  switch (kind) {
    case 'calculator':
      return { title: getById(CALCULATORS, id).title, subtitle: 'Calculator' };
    case 'card':
      return { title: getById(CARDS, id).title, subtitle: 'Concept card' };
    case 'playbook':
      return { title: getById(PLAYBOOKS, id).title, subtitle: 'Playbook' };
    case 'recipe':
      return { title: getById(RECIPES, id).title, subtitle: 'Recipe' };
    case 'question': {
      const { stem, topic } = getById(QUESTIONS, id);
      return { title: removeBackticks(stem), subtitle: `Question · ${topic}` };
    }
  }
}
