import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useLoadState } from '../../storage/StoresContext';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { ResourcePlaceholder } from './components/ResourceStates';
import { createMembershipStore, useMembership } from './membershipStore';
import { useMembershipCheck } from './queries/membershipCheck';
import type { Member } from './schemas';
import { BannedScreen } from './screens/BannedScreen';
import { JoinScreen } from './screens/JoinScreen';

const [MemberContext, useMember] =
  createRequiredContext<Member>('MemberContext');
export { useMember };

/** Returns a screen that renders `MemberScreen` only for an active member, whom `useMember` then returns. */
export function requireMembership<Props extends object>(
  MemberScreen: ComponentType<Props>,
): ComponentType<Props> {
  return function MembershipGate(props: Props): ReactNode {
    const { t } = useTranslation('members');
    const loadState = useLoadState(createMembershipStore);
    const membership = useMembership();
    const check = useMembershipCheck();

    if (membership?.status === 'active') {
      return (
        <MemberContext value={membership.member}>
          <MemberScreen {...props} />
        </MemberContext>
      );
    }
    if (membership?.status === 'banned') {
      return <BannedScreen />;
    }
    // Registering before the check would rename a member whom the keychain still identifies.
    if (!check.value) {
      return (
        <ScrollScreen title={t('title')} loadState={loadState}>
          <ResourcePlaceholder resource={check} />
        </ScrollScreen>
      );
    }
    return (
      <JoinScreen isUnrecognized={membership?.status === 'unrecognized'} />
    );
  };
}
