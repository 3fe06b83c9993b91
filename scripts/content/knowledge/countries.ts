import { countries, type ICountry } from 'countries-list';
import type { Country } from '../../../src/features/chat/engine/commands/knowledge/countries';

const NAME_WITH_ARTICLE =
  /^(United|Netherlands|Philippines|Bahamas|Gambia|Maldives|Seychelles|Comoros)|Republic|Islands$/;
/** The source lists only the United Kingdom. */
const BRITISH_CAPITALS = {
  England: 'London',
  Scotland: 'Edinburgh',
  Wales: 'Cardiff',
  'Northern Ireland': 'Belfast',
};

export function buildCountries(): Country[] {
  const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
  const sources: ICountry[] = [
    ...Object.values(countries),
    ...Object.entries(BRITISH_CAPITALS).map(([name, capital]) => ({
      ...countries.GB,
      name,
      capital,
      alias: [],
    })),
  ];
  return sources.flatMap(({ name, alias = [], capital, currency: [code] }) =>
    capital && code
      ? {
          name: NAME_WITH_ARTICLE.test(name) ? `the ${name}` : name,
          aliases: alias,
          capital,
          currency: `${currencyNames.of(code)} (${code})`,
        }
      : [],
  );
}
