import { consentsCollection, settingsCollection } from '../settings/schemas';
import type { Collection } from '../storage/collection';
import { appBuilderFeature } from './appBuilder/feature';
import { backupFeature } from './backup/feature';
import { cbtFeature } from './cbt/feature';
import { chatFeature } from './chat/feature';
import { connectFeature } from './connect/feature';
import { coursesFeature } from './courses/feature';
import { crashReportsFeature } from './crashReports/feature';
import type { FeatureDefinition } from './featureDefinition';
import { formsFeature } from './forms/feature';
import { forumFeature } from './forum/feature';
import { inventoryFeature } from './inventory/feature';
import { ipLookupFeature } from './ipLookup/feature';
import { libraryFeature } from './library/feature';
import { membersFeature } from './members/feature';
import { siteBuilderFeature } from './siteBuilder/feature';
import { todosFeature } from './todos/feature';
import { translateFeature } from './translate/feature';
import { urlShortenerFeature } from './urlShortener/feature';
import { webToPdfFeature } from './webToPdf/feature';

/** Every feature, in the order of the tiles on Home. */
export const FEATURES: FeatureDefinition[] = [
  chatFeature,
  coursesFeature,
  libraryFeature,
  cbtFeature,
  translateFeature,
  todosFeature,
  inventoryFeature,
  formsFeature,
  siteBuilderFeature,
  appBuilderFeature,
  webToPdfFeature,
  urlShortenerFeature,
  ipLookupFeature,
  membersFeature,
  forumFeature,
  connectFeature,
  backupFeature,
  crashReportsFeature,
];

export const COLLECTIONS: Collection[] = [
  settingsCollection,
  consentsCollection,
  ...FEATURES.flatMap(feature => feature.collections),
];

export const SECRET_KEYS = FEATURES.flatMap(
  feature => feature.secretKeys ?? [],
);
