import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { SettingsRow } from '../../../components/SettingsRow';

const RULES = [
  { name: 'respect', icon: 'heart-outline' },
  { name: 'privacy', icon: 'eye-off-outline' },
  { name: 'spam', icon: 'flag-outline' },
] as const;

export function CommunityRules(): ReactNode {
  const { t } = useTranslation('members');
  return (
    <SettingsGroup title={t('rules.title')}>
      {RULES.map(({ name, icon }) => (
        <SettingsRow
          key={name}
          icon={icon}
          label={t(`rules.${name}.title`)}
          description={t(`rules.${name}.description`)}
        />
      ))}
    </SettingsGroup>
  );
}
