import { useMemo } from 'react';
import { useStores } from '../../storage/StoresContext';
import { createSiteEditor, type SiteEditor } from './siteEditor';

export function useSiteEditor(siteId: string): SiteEditor {
  const stores = useStores();
  return useMemo(() => createSiteEditor(stores, siteId), [stores, siteId]);
}
