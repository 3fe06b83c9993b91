import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { SettingsRow } from '../../../components/SettingsRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { CommunityRules } from '../components/CommunityRules';
import { ProfileCard } from '../components/ProfileCard';
import { requireMembership, useMember } from '../requireMembership';
import { useDeleteMembership } from '../useDeleteMembership';

export const AccountScreen = requireMembership(Account);

function Account(): ReactNode {
  const { t } = useTranslation('members');
  const navigation = useAppNavigation();
  const member = useMember();
  const deleteAction = useDeleteMembership();
  return (
    <ScrollScreen title={t('account.title')}>
      <ProfileCard member={member} />
      <SettingsGroup>
        <SettingsRow
          icon="create-outline"
          label={t('account.edit')}
          onPress={() => navigation.navigate('MemberEditor')}
        />
        <SettingsRow
          icon="ban-outline"
          label={t('block.listTitle')}
          onPress={() => navigation.navigate('MemberBlockList')}
        />
      </SettingsGroup>
      <CommunityRules />
      <SettingsGroup>
        <SettingsRow
          isDestructive
          icon="trash-outline"
          label={t('deletion.action')}
          onPress={deleteAction.run}
        />
      </SettingsGroup>
      <AppText variant="caption" color="textMuted">
        {t('account.deviceOnly')}
      </AppText>
    </ScrollScreen>
  );
}
