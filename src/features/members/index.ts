export { callAsMember, createRefusal } from './callAsMember';
export { Avatar } from './components/Avatar';
export { ProfileView } from './components/ProfileView';
export { ResourceList } from './components/ResourceList';
export {
  PlaceholderContent,
  PlaceholderScreen,
  ResourceNotice,
} from './components/ResourceStates';
export { ShowMoreButton } from './components/ShowMoreButton';
export { formatActivityTime } from './formatActivityTime';
export { useActiveMember, useMembership } from './membershipStore';
export { DeliveryStatus } from './outbox/DeliveryStatus';
export {
  createOutbox,
  listUnsentItems,
  type Outbox,
} from './outbox/outboxStore';
export { useOutboxSender } from './outbox/useOutboxSender';
export { useMemberDetail, useUpdateProfile } from './queries/members';
export { requireMembership, useMember } from './requireMembership';
export { COMMUNITY_KEY, refreshQueries } from './resources/queryKeys';
export { useCommunityMutation } from './resources/useCommunityMutation';
export {
  updateCachedItems,
  usePagedResource,
  type Page,
  type PagedData,
  type PagedResource,
} from './resources/usePagedResource';
export {
  combineResources,
  hasFailure,
  useResource,
  type Resource,
} from './resources/useResource';
export { storeValue, useStoredValues } from './resources/storedValues';
export { getRetryDelayMs } from './retryDelay';
export { outboxItemSchema, type Member, type MemberSummary } from './schemas';
export { useAccountButton } from './useAccountButton';
export { useIsForeground } from './useIsForeground';
export { useMemberMenu } from './useMemberMenu';
export { useMenu, type MenuControls } from './useMenu';
