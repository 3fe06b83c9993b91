import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorField } from '../../../components/ColorField';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { LANGUAGES } from '../../../i18n/languages';
import type { RouteProps } from '../../../navigation/routes';
import { ChipField } from '../components/ChipField';
import { SiteLoader } from '../components/SiteLoader';
import { SiteThumbnail } from '../components/SiteThumbnail';
import { SiteMiniature } from '../components/SiteMiniature';
import { ThumbnailPicker } from '../components/ThumbnailPicker';
import { THEME_NAMES, type SiteProject } from '../schemas';
import { useSiteEditor } from '../useSiteEditor';

export function SiteDesignScreen({
  route,
}: RouteProps<'SiteDesign'>): ReactNode {
  return (
    <SiteLoader siteId={route.params.siteId}>
      {site => <DesignForm site={site} />}
    </SiteLoader>
  );
}

function DesignForm({ site }: { site: SiteProject }): ReactNode {
  const { t } = useTranslation('siteBuilder');
  const { updateSettings } = useSiteEditor(site.id);
  const changeAction = useAsyncAction(updateSettings);
  return (
    <ScrollScreen title={t('design.title')}>
      <SiteMiniature site={site} />
      <ThumbnailPicker
        label={t('design.theme')}
        options={THEME_NAMES.map(theme => ({
          value: theme,
          label: t(`design.themes.${theme}`),
          thumbnail: (
            <SiteThumbnail
              appearance={{ theme, accentColor: site.accentColor }}
            />
          ),
        }))}
        selectedValue={site.theme}
        onChange={theme => changeAction.run({ theme })}
      />
      <ColorField
        label={t('design.accentColor')}
        value={site.accentColor}
        onChange={accentColor => updateSettings({ accentColor })}
      />
      <ChipField
        label={t('design.language')}
        hint={t('design.languageHint')}
        options={LANGUAGES.map(language => ({
          value: language,
          label: t('design.languageName', { lng: language }),
        }))}
        selectedValue={site.language}
        onChange={language => changeAction.run({ language })}
      />
    </ScrollScreen>
  );
}
