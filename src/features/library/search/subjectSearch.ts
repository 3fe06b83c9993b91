import { normalizeSearchText } from '../../../utils/textSearch';
import type { ScriptureId } from '../content/contentTypes';
import { quotePassage, type Passage } from '../content/passages';
import { parseReference } from '../references/parseReference';
import type { BibleEditionId, TextLocation } from '../schemas';
import { searchCollection } from './searchCollection';
import { SUBJECTS } from './subjects';

const MAX_PASSAGE_COUNT = 5;

function findListedLocations(
  scripture: ScriptureId,
  subject: string,
): TextLocation[] | undefined {
  const words = normalizeSearchText(subject).split(/\W+/);
  const entry = SUBJECTS.find(({ keywords }) =>
    keywords.split(' ').some(keyword => words.includes(keyword)),
  );
  return entry?.[scripture]
    .split(',')
    .flatMap(reference => parseReference(reference, scripture) ?? []);
}

/** Returns well-known passages on a common `subject`, and otherwise the first verses that contain its words. */
export async function findVersesOnSubject(
  scripture: ScriptureId,
  subject: string,
  bibleEdition: BibleEditionId = 'web',
): Promise<Passage[]> {
  const request = { collection: scripture, query: subject, bibleEdition };
  const locations =
    findListedLocations(scripture, subject) ??
    (await searchCollection(request)).matches;
  return locations
    .slice(0, MAX_PASSAGE_COUNT)
    .map(location => quotePassage(location, bibleEdition));
}
