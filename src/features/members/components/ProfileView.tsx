import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiSchema } from '../../../api/apiTypes';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { useBlockActions } from '../useBlockActions';
import { useMemberMenu } from '../useMemberMenu';
import { ProfileCard } from './ProfileCard';

interface ProfileViewProps {
  member: ApiSchema<'MemberDetailResponse'>;
  footer?: ReactNode;
  /** Shown under the profile. */
  children?: ReactNode;
}

/** A screen that shows another member, with the menu that blocks or reports them. */
export function ProfileView({
  member,
  footer,
  children,
}: ProfileViewProps): ReactNode {
  const { t } = useTranslation('members');
  const { menuButton, menuSheet } = useMemberMenu(member, {
    isBlocked: member.isBlocked,
  });
  const { unblockAction } = useBlockActions();
  return (
    <ScrollScreen
      title={t('profile.title')}
      actions={[menuButton]}
      footer={footer}
    >
      <ProfileCard member={member} />
      {member.isBlocked && (
        <Notice
          icon="ban-outline"
          message={t('block.notice')}
          action={{
            label: t('block.undo'),
            isBusy: unblockAction.isPending,
            onPress: () => unblockAction.run(member),
          }}
        />
      )}
      {member.role === 'instructor' && (
        <Notice
          tone="web"
          icon="shield-outline"
          message={t('profile.unverified')}
        />
      )}
      {children}
      {menuSheet}
    </ScrollScreen>
  );
}
