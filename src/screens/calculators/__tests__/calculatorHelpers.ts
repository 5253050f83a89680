import { fillFields } from '@test/interactions';
import { openCalculator } from '@test/renderApp';

export async function openFilledCalculator(title, textsByLabel) {
  const app = await openCalculator(title);
  await fillFields(app.user, textsByLabel);
  return app;
}

export function openSupernet(lines) {
  return openFilledCalculator('Supernet', { Prefixes: lines.join('\n') });
}

/** Returns `count` host routes, no two of which aggregate. */
export function createHostRoutes(count) {
  return Array.from({ length: count }, (_, index) => `10.0.${index >> 7}.${(index % 128) * 2}/32`);
}

/** Parses the "Label: value" lines of a copied report. */
export function parseReport(text) {
  return Object.fromEntries(text.split('\n').map(line => line.split(/: +/)));
}
