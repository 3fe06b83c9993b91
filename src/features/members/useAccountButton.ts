import { useTranslation } from 'react-i18next';
import type { IconButtonProps } from '../../components/IconButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Returns the header action that opens the member's own profile. */
export function useAccountButton(): IconButtonProps {
  const { t } = useTranslation('members');
  const navigation = useAppNavigation();
  return {
    icon: 'person-circle-outline',
    label: t('account.title'),
    onPress: () => navigation.navigate('MemberAccount'),
  };
}
