import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '../../../navigation/routes';
import { ProfileView } from '../components/ProfileView';
import { PlaceholderScreen } from '../components/ResourceStates';
import { useMemberDetail } from '../queries/members';
import { requireMembership } from '../requireMembership';

export const ProfileScreen = requireMembership(Profile);

function Profile({ route }: RouteProps<'MemberProfile'>): ReactNode {
  const { t } = useTranslation('members');
  const member = useMemberDetail(route.params.memberId);
  return member.value ? (
    <ProfileView member={member.value} />
  ) : (
    <PlaceholderScreen title={t('profile.title')} resource={member} />
  );
}
