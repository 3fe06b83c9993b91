import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { Column } from '../../components/Stack';
import type { RouteProps } from '../../navigation/routes';
import { APP_VERSION } from '../../utils/appVersion';

const DISCLOSURES = [
  { name: 'offline', icon: 'lock-closed-outline' },
  { name: 'enhanced', icon: 'sparkles-outline' },
  { name: 'webTools', icon: 'globe-outline' },
  { name: 'pdf', icon: 'document-text-outline' },
  { name: 'sites', icon: 'browsers-outline' },
  { name: 'community', icon: 'people-outline' },
  { name: 'crashes', icon: 'bug-outline' },
] as const;

export function AboutScreen({ navigation }: RouteProps<'About'>): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <ScrollScreen title={t('about.title')}>
      <Column>
        <AppText isCentered variant="wordmark">
          {t('common:appName')}
        </AppText>
        <AppText isCentered variant="caption" color="textMuted">
          {t('about.version', { version: APP_VERSION })}
        </AppText>
      </Column>
      <SettingsGroup>
        <SettingsRow
          icon="ribbon-outline"
          label={t('licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('about.privacy')}>
        {DISCLOSURES.map(({ name, icon }) => (
          <SettingsRow
            key={name}
            icon={icon}
            label={t(`about.${name}.title`)}
            description={t(`about.${name}.detail`)}
          />
        ))}
      </SettingsGroup>
    </ScrollScreen>
  );
}
