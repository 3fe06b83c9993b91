import { useMemo } from 'react';
import { combineLoadStates } from '../../storage/combineLoadStates';
import {
  useAppStore,
  useLoadState,
  type LoadState,
} from '../../storage/StoresContext';
import { createSiteStore, sortSites, type SiteProject } from '../siteBuilder';
import { createAppProjectStore } from './appProjectStore';
import type { AppProject } from './schemas';

interface Projects {
  /** Sorted by name. */
  apps: AppProject[];
  /** The most recently changed first. */
  sites: SiteProject[];
  loadState: LoadState;
}

/** Loads the app projects and the sites that they can embed. */
export function useProjects(): Projects {
  const appLoadState = useLoadState(createAppProjectStore);
  const siteLoadState = useLoadState(createSiteStore);
  const apps = useAppStore(createAppProjectStore, state => state.records);
  const sites = useAppStore(createSiteStore, state => state.records);
  return {
    apps: useMemo(
      () =>
        [...apps].sort((first, second) =>
          first.name.localeCompare(second.name),
        ),
      [apps],
    ),
    sites: useMemo(() => sortSites(sites), [sites]),
    loadState: combineLoadStates(appLoadState, siteLoadState),
  };
}
