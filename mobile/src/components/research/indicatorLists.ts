import { indicatorGroupSchema } from '@hongpan/core/indicators/catalog/defineIndicators';
import {
  getIndicator,
  INDICATORS,
  type IndicatorKey,
} from '@hongpan/core/indicators/indicatorCatalog';

/** Divides `items` by the catalog's groups, leaving out the empty ones. */
export function listIndicatorSections<Item extends { key: IndicatorKey }>(items: readonly Item[]) {
  return indicatorGroupSchema.options
    .map((group) => ({
      group,
      items: items.filter(({ key }) => getIndicator(key).group === group),
    }))
    .filter((section) => section.items.length > 0);
}

/** Matches the names in both languages, and the explanations only if no name matches. */
export function searchIndicators(text: string) {
  const term = text.normalize('NFKC').trim().toLowerCase();
  const hasTerm = (...fields: string[]) =>
    fields.some((field) => field.toLowerCase().includes(term));
  const nameMatches = INDICATORS.filter(({ name, name_en }) => hasTerm(name, name_en));
  if (nameMatches.length > 0) return nameMatches;
  return INDICATORS.filter(({ description, description_en }) =>
    hasTerm(description, description_en),
  );
}
