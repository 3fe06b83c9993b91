type SiteParameters = { siteId: string };

export type SiteBuilderRoutes = {
  SiteList: undefined;
  /** Without `pageId`, shows the home page. */
  SiteEditor: SiteParameters & { pageId?: string };
  SitePreview: SiteParameters & { pageId: string };
  SitePages: SiteParameters;
  SiteDesign: SiteParameters;
  SiteChatbot: SiteParameters;
  SiteChatbotTest: SiteParameters;
  SitePublish: SiteParameters;
};
