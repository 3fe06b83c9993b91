import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { ThemeRow } from './ThemeRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <ScrollScreen title={t('title')}>
      <SettingsGroup title={t('groups.general')}>
        <ThemeRow />
      </SettingsGroup>
    </ScrollScreen>
  );
}
