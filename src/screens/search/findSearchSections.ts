import { FEATURES } from '../../features';
import type {
  SearchResult,
  ToolTileDefinition,
} from '../../features/featureDefinition';
import { i18n } from '../../i18n/i18n';
import type { Stores } from '../../storage/stores';
import { createQueryMatcher } from '../../utils/textSearch';

export interface SearchEntry extends SearchResult {
  /** The tile of the tool that holds the result, which supplies its icon. */
  tile: ToolTileDefinition;
}

export interface SearchSection {
  title: string;
  entries: SearchEntry[];
}

/** Destinations that have no tile on Home. */
const OTHER_DESTINATIONS: ToolTileDefinition[] = [
  {
    icon: 'chatbubble-outline',
    tone: 'community',
    getLabel: () => i18n.t('home:chatShortcut'),
    openTool: navigation => navigation.navigate('Chat'),
  },
  {
    icon: 'settings-outline',
    tone: 'work',
    getLabel: () => i18n.t('home:settings'),
    openTool: navigation => navigation.navigate('Settings'),
  },
  {
    icon: 'archive-outline',
    tone: 'work',
    getLabel: () => i18n.t('backup:title'),
    openTool: navigation => navigation.navigate('Backup'),
  },
];

/** Returns the matching tools and then each feature's results, without empty sections. */
export async function findSearchSections(
  query: string,
  stores: Stores,
): Promise<SearchSection[]> {
  const sections = [findTools(query)];
  for (const { tile, findSearchResults } of FEATURES) {
    if (tile && findSearchResults) {
      for (const { title, results } of await findSearchResults(query, stores)) {
        sections.push({
          title,
          entries: results.map(result => ({ ...result, tile })),
        });
      }
    }
  }
  return sections.filter(section => section.entries.length > 0);
}

function findTools(query: string): SearchSection {
  const matchesQuery = createQueryMatcher(query);
  const tiles = [
    ...FEATURES.flatMap(feature => feature.tile ?? []),
    ...OTHER_DESTINATIONS,
  ];
  return {
    title: i18n.t('home:search.tools'),
    entries: tiles
      .map(tile => ({
        id: tile.icon,
        title: tile.getLabel(),
        openResult: tile.openTool,
        tile,
      }))
      // The second spelling lets "todo" find "To-Do".
      .filter(({ title }) => matchesQuery(title, title.replaceAll('-', ''))),
  };
}
