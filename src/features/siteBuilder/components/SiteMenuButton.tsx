import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import type { Option } from '../../../components/OptionRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { siteNameSchema, type SiteProject } from '../schemas';
import { useDeleteSite } from '../useDeleteSite';
import { useSiteEditor } from '../useSiteEditor';
import { BLOCK_ICONS } from './blockIcons';

export function SiteMenuButton({ site }: { site: SiteProject }): ReactNode {
  const { t } = useTranslation(['siteBuilder', 'common']);
  const navigation = useAppNavigation();
  const editor = useSiteEditor(site.id);
  const deleteSite = useDeleteSite(navigation.goBack);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const options: Option[] = [
    {
      icon: 'documents-outline',
      label: t('page.listTitle'),
      description: t('page.listDescription'),
      onPress: () => navigation.navigate('SitePages', { siteId: site.id }),
    },
    {
      icon: BLOCK_ICONS.chatbot,
      label: t('block.types.chatbot.label'),
      description: t('chatbot.pairCount', { count: site.botPairs.length }),
      onPress: () => navigation.navigate('SiteChatbot', { siteId: site.id }),
    },
    {
      icon: 'pencil-outline',
      label: t('renameSite'),
      onPress: () => setOpenSheet('rename'),
    },
    {
      icon: 'trash-outline',
      label: t('deleteSite.action'),
      isDestructive: true,
      onPress: () => deleteSite(site),
    },
  ];

  return (
    <>
      <IconButton
        variant="floating"
        icon="ellipsis-horizontal"
        label={t('common:moreOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <OptionSheet title={site.name} options={options} onClose={closeSheet} />
      )}
      {openSheet === 'rename' && (
        <TextPromptSheet
          title={t('renameSite')}
          field={{ label: t('siteName'), autoCapitalize: 'words' }}
          schema={siteNameSchema}
          initialText={site.name}
          submitLabel={t('common:save')}
          onSubmit={name => editor.updateSettings({ name })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
