export type MembersRoutes = {
  MemberAccount: undefined;
  MemberBlockList: undefined;
  /** `role` replaces the member's role as the initial selection. */
  MemberEditor: { role: 'instructor' } | undefined;
  MemberProfile: { memberId: string };
};
