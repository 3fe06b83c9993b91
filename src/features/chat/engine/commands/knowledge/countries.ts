import type { Command, CommandResult, CommandTurn, Handler } from '../command';
import { isPhrase, type ReplyId } from '../commandContent';
import type { Slots } from '../commandState';
import { formatList, MAX_LISTED_COUNT } from '../text/formatting';
import { listNameWords, matchNames } from '../text/nameMatching';

export interface Country {
  /** With its article, if it takes one. */
  name: string;
  aliases: string[];
  capital: string;
  currency: string;
}

function loadCountries(): Country[] {
  return require('../../../../../generated/knowledge/countries.json');
}

/** Returns the country that `query` names or, for a shared name such as "Korea", each one that it may mean. */
function findCountries(query: string, { content }: CommandTurn): Country[] {
  const name = query.replace(/\./g, '');
  const entries = loadCountries().flatMap(country =>
    [country.name, ...country.aliases].map(alias => ({ alias, country })),
  );
  const { candidates, isCertain } = matchNames(
    name,
    entries,
    ({ alias }) => alias,
    content.lexicon,
  );
  const wordCount = listNameWords(name).length;
  const fullMatches = candidates.filter(
    ({ alias }) => listNameWords(alias).length === wordCount,
  );
  // "Africa" is a part of one country's name, but is not that country.
  const partialMatches = candidates.filter(
    ({ alias, country }) => alias === country.name,
  );
  const isSharedName =
    partialMatches.length > 1 && partialMatches.length <= MAX_LISTED_COUNT;
  const matches =
    fullMatches.length === 0 && isSharedName ? partialMatches : fullMatches;
  return isCertain ? [...new Set(matches.map(({ country }) => country))] : [];
}

function presentCountry(
  replyId: ReplyId,
  { name, capital, currency }: Country,
): CommandResult {
  return {
    replyId,
    values: { country: name, capital: capital.replace(/\.$/, ''), currency },
  };
}

function createFactHandler(
  replyId: ReplyId,
  { reportsUnknown = false } = {},
): Handler {
  return ({ country: query = '', chosenName }, turn) => {
    const matches = findCountries(query, turn).filter(
      ({ name }) => !chosenName || name === chosenName,
    );
    const [country] = matches;
    if (!country) {
      return reportsUnknown &&
        !isPhrase('notTerm', query) &&
        !/capital|currency/i.test(query)
        ? { replyId: 'countries.unknown', values: { query } }
        : undefined;
    }
    if (matches.length === 1) {
      return {
        ...presentCountry(replyId, country),
        subjectSlotName: 'country',
        nextSlots: { chosenName: '' },
      };
    }
    const names = matches.map(({ name }) => name);
    return {
      replyId: 'countries.askWhich',
      values: { countries: formatList(names, 'or') },
      question: {
        slotName: 'chosenName',
        answers: names.map(name => ({ value: name, label: name })),
      },
    };
  };
}

function findCountryOfCapital({ city = '' }: Slots): CommandResult | undefined {
  const cityKey = listNameWords(city).join(' ');
  const country = loadCountries().find(
    ({ capital }) => listNameWords(capital).join(' ') === cityKey,
  );
  return country && presentCountry('countries.countryOfCapital', country);
}

export const countries: Command = {
  kind: 'knowledge',
  isReplaceable: true,
  handlers: {
    capital: createFactHandler('countries.capital', { reportsUnknown: true }),
    currency: createFactHandler('countries.currency', { reportsUnknown: true }),
    capitalIfKnown: createFactHandler('countries.capital'),
    currencyIfKnown: createFactHandler('countries.currency'),
    countryOfCapital: findCountryOfCapital,
  },
};
