import { getOtherBibleEdition } from '../content/catalog';
import { parseReference } from '../references/parseReference';
import {
  searchCollection,
  type SearchOutcome,
  type SearchRequest,
} from './searchCollection';

/** Searches the other Bible edition when the selected one lacks the wording, as the WEB lacks "the Lord is my shepherd". */
export async function searchWithFallback(
  request: SearchRequest,
  signal?: AbortSignal,
): Promise<SearchOutcome> {
  const outcome = await searchCollection(request, signal);
  if (
    request.collection !== 'bible' ||
    outcome.matches.length > 0 ||
    parseReference(request.query, 'bible')
  ) {
    return outcome;
  }
  const bibleEdition = getOtherBibleEdition(request.bibleEdition);
  return searchCollection({ ...request, bibleEdition }, signal);
}
