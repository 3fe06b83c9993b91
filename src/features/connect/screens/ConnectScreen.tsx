import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { requireMembership, useAccountButton, useMember } from '../../members';
import { InstructorInbox } from '../components/InstructorInbox';
import { RolePicker } from '../components/RolePicker';
import { StudentHome } from '../components/StudentHome';

export const ConnectScreen = requireMembership(Connect);

function Connect(): ReactNode {
  const { t } = useTranslation('connect');
  const { role } = useMember();
  const headerProps = { title: t('title'), actions: [useAccountButton()] };
  if (role === 'none') {
    return (
      <ScrollScreen {...headerProps}>
        <RolePicker />
      </ScrollScreen>
    );
  }
  return (
    <Screen {...headerProps}>
      {role === 'student' ? <StudentHome /> : <InstructorInbox />}
    </Screen>
  );
}
