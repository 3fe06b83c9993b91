export type { SiteProject } from './schemas';
export { writeSiteFiles } from './siteExport';
export { createSiteStore, sortSites } from './siteStore';
