import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { NoConnectionNotice } from '../../../components/NoConnection';
import { Column, Row } from '../../../components/Stack';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../services/ConnectivityProvider';
import { useTheme } from '../../../theme/ThemeProvider';
import { useUpdateProfile } from '../../members';

const ROLE_ICONS = {
  student: 'school-outline',
  instructor: 'easel-outline',
} as const;

export function RolePicker(): ReactNode {
  const { t } = useTranslation('connect');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const saveProfile = useUpdateProfile();
  const studentAction = useAsyncAction(() => saveProfile({ role: 'student' }));
  return (
    <>
      {!isOnline && <NoConnectionNotice />}
      <Column gap={4}>
        <AppText role="heading" variant="heading">
          {t('roles.title')}
        </AppText>
        <AppText variant="supporting" color="textMuted">
          {t('roles.description')}
        </AppText>
      </Column>
      <RoleCard
        role="student"
        isBusy={studentAction.isPending}
        onPress={studentAction.run}
      />
      <RoleCard
        role="instructor"
        onPress={() =>
          navigation.navigate('MemberEditor', { role: 'instructor' })
        }
      />
      <AppText variant="caption" color="textMuted">
        {t('roles.note')}
      </AppText>
    </>
  );
}

interface RoleCardProps {
  role: keyof typeof ROLE_ICONS;
  isBusy?: boolean;
  onPress(): void;
}

function RoleCard({ role, isBusy = false, onPress }: RoleCardProps): ReactNode {
  const { t } = useTranslation('connect');
  const { colors } = useTheme();
  return (
    <Card aria-busy={isBusy} onPress={onPress}>
      <Row gap={14}>
        <IconTile size="large" icon={ROLE_ICONS[role]} tone="community" />
        <Column isExpanded gap={2}>
          <AppText variant="bodyStrong">{t(`roles.${role}.title`)}</AppText>
          <AppText variant="supporting" color="textMuted">
            {t(`roles.${role}.description`)}
          </AppText>
        </Column>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.textMuted} />
        ) : (
          <Icon name="chevron-forward" size={18} color="textMuted" />
        )}
      </Row>
    </Card>
  );
}
