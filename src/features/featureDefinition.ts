import type { ComponentType } from 'react';
import type { IconName } from '../components/Icon';
import type {
  AppNavigation,
  RouteName,
  RouteProps,
} from '../navigation/routes';
import type { Collection } from '../storage/collection';
import type { Stores } from '../storage/stores';

export interface ToolTileDefinition {
  icon: IconName;
  /** Also selects the tile's section on Home. */
  tone: 'learning' | 'work' | 'web' | 'community';
  needsConnection?: boolean;
  getLabel(): string;
  openTool(navigation: AppNavigation): void;
  /** Drawn on the tile's corner, such as an unread count. */
  Badge?: ComponentType;
}

export interface SearchResult {
  id: string;
  title: string;
  subtitle?: string;
  openResult(navigation: AppNavigation): void;
}

export interface SearchGroup {
  /** The translated kind of result, such as "Lessons". */
  title: string;
  /** Best match first. */
  results: SearchResult[];
}

/** Something on the server that only this phone's credentials can delete. Its texts are translated. */
export interface ServerResource {
  id: string;
  name: string;
  /** Such as "Published site". */
  kind: string;
  deletionWarning: string;
  deleteResource(): Promise<void>;
}

/** What a feature contributes to the app. It is read at start-up, so it loads no screen or content. */
export interface FeatureDefinition {
  /** Each function loads its screen's module, the first time the screen opens. */
  screens: { [Name in RouteName]?: () => ComponentType<RouteProps<Name>> };
  /** Every collection that the feature stores, its main one first. Backup and Clear local data read this list. */
  collections: Collection[];
  /** Every key that the feature keeps in secret storage. */
  secretKeys?: string[];
  tile?: ToolTileDefinition;
  /** Shown above the tiles on Home. */
  HomeCard?: ComponentType;
  /** Mounted while the app runs, whichever screen is open. Renders nothing. */
  BackgroundTask?: ComponentType;
  listServerResources?(stores: Stores): Promise<ServerResource[]>;
  findSearchResults?(query: string, stores: Stores): Promise<SearchGroup[]>;
}
