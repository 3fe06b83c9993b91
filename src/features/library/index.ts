export type { ProseCollectionId, ScriptureId } from './content/contentTypes';
export { quotePassage, type Passage } from './content/passages';
export { pickReading, type Reading } from './content/readings';
export { openReader } from './openReader';
export { parseReference } from './references/parseReference';
export type { TextLocation } from './schemas';
export { findVersesOnSubject } from './search/subjectSearch';
export { getBibleEdition } from './stores';
