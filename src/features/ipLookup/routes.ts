export type IpLookupRoutes = {
  IpLookup: undefined;
};
